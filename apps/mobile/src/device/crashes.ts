import type Bugsnag from '@bugsnag/expo';
import type { Client, Event } from '@bugsnag/expo';
import type { CrashReporter } from '../lib/services/base';

type BugsnagModule = Pick<typeof Bugsnag, 'start'>;

/** Applied in order, so that an address is replaced whole before its parts can match. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z][a-z\d+.-]*:\/\/\S+/gi, '[url]'],
  [/[^\s"'<>(),;:]+(@|%40)[^\s"'<>(),;:]+/g, '[email]'],
  [/\bBearer\s+\S+/gi, '[token]'],
  // Tokens, ids, encoded polylines and track blobs.
  [/\S{32,}/g, '[data]'],
  // Tile addresses such as 14/8529/5824.
  [/\d+([/_:,-] ?\d+){2,}/g, '[numbers]'],
  // Coordinates, tile indexes and sign-in codes. An HTTP status is kept.
  [/-?\d+[.,]\d+|\d{4,}/g, '[number]'],
];
const MAX_MESSAGE_LENGTH = 1000;

function redactText(text: string): string {
  const truncated = text.length > MAX_MESSAGE_LENGTH ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…') : text;
  return REDACTIONS.reduce((redacted, [pattern, replacement]) => redacted.replace(pattern, replacement), truncated);
}

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    // The stack parser turns the lines of a multi-line message into frames without a line number.
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber !== undefined);
    error.errorMessage = redactText(error.errorMessage);
  }
  // Bugsnag uses a persistent device id as the user id.
  event.setUser();
  delete event.device.id;
}

/** Bugsnag reads the keystore synchronously as it starts. A failure there must not prevent the app from launching. */
function startClient(bugsnag: BugsnagModule, apiKey: string): Client | null {
  try {
    return bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // Request, log and error breadcrumbs hold addresses, console arguments and unredacted messages.
      enabledBreadcrumbTypes: ['state'],
      // Every metadata value, because Bugsnag copies a thrown value that is not an Error into the metadata.
      redactedKeys: [/./],
      onError: redactEvent,
    });
  } catch {
    return null;
  }
}

/** Without `apiKey`, Bugsnag is not started. With it, Bugsnag also reports unhandled errors and rejections. */
export function createCrashReporter(bugsnag: BugsnagModule, apiKey: string | undefined): CrashReporter {
  const client = apiKey ? startClient(bugsnag, apiKey) : null;
  return {
    report: (error, context) =>
      client?.notify(error as Error, (event) => {
        event.context = context;
      }),
  };
}
