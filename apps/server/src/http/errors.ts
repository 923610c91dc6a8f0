import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { RuleError } from '@bikeskilog/core/activity';
import type { ErrorReply } from '@bikeskilog/core/api';

/** A refusal whose message is fit to show to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSec?: number } = {},
  ) {
    super(message);
  }
}

/** Another user's record gets the same answer as one that does not exist. */
export function notFound(field?: string): HttpError {
  const message = 'This item was not found';
  return new HttpError(404, 'notFound', message, field ? { fields: { [field]: message } } : {});
}

const invalid = (fields: Record<string, string>) => new HttpError(400, 'invalid', Object.values(fields)[0], { fields });

/** Checks what a client sent, and answers 400 with each wrong field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.infer<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.flatMap((issue): [string, string][] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [[...issue.path, key].join('.'), 'This field cannot be set'])
      : [[issue.path.join('.') || 'body', issue.message]],
  );
  const firstOfEach = problems.slice(0, 20).filter(([path], at, all) => all.findIndex(([p]) => p === path) === at);
  throw invalid(Object.fromEntries(firstOfEach));
}

/** Connection failures, and PostgreSQL's classes for lost connections, lack of resources and shutdown. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleError) return invalid({ [error.field]: error.message });
  const { status, expose, code, cause } = error as {
    status?: number;
    expose?: boolean;
    code?: string;
    cause?: { code?: string };
  };
  if (status === 413 && expose) return new HttpError(413, 'tooLarge', 'The request is too large');
  if (error instanceof URIError) return notFound();
  if (expose) return invalid({ body: 'The request could not be read as JSON' });
  if (OUTAGE_CODE.test(cause?.code ?? code ?? '')) {
    return new HttpError(503, 'unavailable', 'The server is not ready. Try again in a moment');
  }
  return new HttpError(500, 'internal', 'Something went wrong on the server');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err: unknown, _req, res, _next) => {
    const { status, code, message, details } = toHttpError(err);
    if (status >= 500) log.error({ err }, 'request failed');
    if (res.headersSent) return void res.destroy();
    if (details.retryAfterSec) res.set('Retry-After', String(details.retryAfterSec));
    res.status(status).json({ error: { code, message, fields: details.fields } } satisfies ErrorReply);
  };
