import type { CloudProviderName } from '@bikeskilog/core/api';
import { ProviderError } from '@bikeskilog/providers';
import type { Context } from '../context';

/** The logger omits error messages. A `ProviderError`'s contains no private data, so it is logged as `reason`. */
export function logProviderFailure(
  { log }: Context,
  provider: CloudProviderName,
  operation: string,
  error: unknown,
): void {
  const reason = error instanceof ProviderError ? error.message : undefined;
  log.warn({ err: error, provider, reason }, `${operation} failed`);
}
