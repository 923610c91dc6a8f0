const RETURN_LINK_PATTERN = /^bikeskilog:\/+connected\/?(\?[^#]*)?(#.*)?$/;

/**
 * Keeps expo-router from treating `bikeskilog://connected` as a route. While the app runs, the sign-in in progress
 * receives the link itself. If the link launched the app, because Android ended it during the sign-in, the Connections
 * screen completes the connection.
 */
export function redirectSignInReturn({ path, initial }: { path: string; initial: boolean }): string | null {
  const match = RETURN_LINK_PATTERN.exec(path);
  if (!match) return path;
  return initial ? `/settings/connections${match[1] ?? ''}` : null;
}
