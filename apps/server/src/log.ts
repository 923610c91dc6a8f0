import { pino, type DestinationStream, type Logger } from 'pino';

/** Messages are left out: Drizzle's hold the query's parameters, and a mail server's hold the address. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, status } = error as { code?: unknown; constraint?: unknown; status?: unknown };
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length).match(/(?<=^ {4}at ).*/gm);
  return {
    type: error.constructor.name,
    code,
    constraint,
    status,
    frames,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

const SECRET_KEYS = ['token', 'accessToken', 'refreshToken', 'authorization', 'email', 'lat', 'lon', 'track', 'url'];

/** JSON lines that hold no token, code, address or coordinate. Pass an error as `{ err }`, with a message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const redact = SECRET_KEYS.flatMap((key) => [key, `*.${key}`]);
  return pino({ level, redact, serializers: { err: describeError } }, destination);
}
