import { RuleError } from '@bikeskilog/core/activity';
import { ApiError } from '../api/client';

/** An error whose message was written for the rider. */
export class ShownError extends Error {}

export const isExplained = (error: unknown): error is Error =>
  error instanceof ApiError || error instanceof RuleError || error instanceof ShownError;

/** What to tell the rider. A raw error is never shown. */
export const errorText = (error: unknown): string =>
  isExplained(error) ? error.message : 'That did not work. Check that your phone has free space, then try again';
