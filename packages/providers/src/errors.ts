export type ProviderErrorKind =
  /** The authorization code or refresh token is no longer valid. */
  | 'revoked'
  /** The user did not grant the permission that the request needs. */
  | 'forbidden'
  | 'rateLimited'
  /** A network failure, a timeout, a 5xx status or invalid client credentials. */
  | 'unavailable'
  | 'notFound'
  /** Any other 4xx status. */
  | 'rejected'
  /** The body does not match the contract. */
  | 'invalidResponse'
  /** The URL's origin is not allowed, or the body exceeds the size limit. */
  | 'blocked';

/** Its message never contains a URL, token or response body. */
export class ProviderError extends Error {
  readonly status?: number;
  readonly retryAfterSec?: number;

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    details: { status?: number; retryAfterSec?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.status = details.status;
    this.retryAfterSec = details.retryAfterSec;
  }
}

export function hasErrorKind(error: unknown, ...kinds: ProviderErrorKind[]): boolean {
  return error instanceof ProviderError && kinds.includes(error.kind);
}

/** Resolves with null if `request` rejects with a `ProviderError` of one of `kinds`. */
export async function ignoreErrors<T>(kinds: ProviderErrorKind[], request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorKind(error, ...kinds)) return null;
    throw error;
  }
}

export class WebhookError extends Error {
  constructor(readonly kind: 'forged' | 'malformed') {
    super(`The webhook request is ${kind}`);
  }
}
