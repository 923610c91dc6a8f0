import type { CloudProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { ProviderError } from '@bikeskilog/providers';
import { HttpError } from '../http/errors';

export function createReconnectError(name: CloudProviderName): HttpError {
  return new HttpError(409, 'reconnect', `Access to ${SOURCE_LABELS[name]} has ended. Reconnect it in Connections`);
}

/** Converts a provider's outage or rate limit to a response for the user. Other errors are returned unchanged. */
export function convertProviderOutage(name: CloudProviderName, error: unknown): unknown {
  if (!(error instanceof ProviderError)) return error;
  const label = SOURCE_LABELS[name];
  const { retryAfterSec } = error;
  if (!retryAfterSec) return new HttpError(502, 'providerUnavailable', `${label} is not answering. Try again later`);
  const message = `${label} is busy. Try again in ${Math.ceil(retryAfterSec / 60)} min`;
  return new HttpError(429, 'providerRateLimited', message, { retryAfterSec });
}
