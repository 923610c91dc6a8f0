import { SNOW_CONDITIONS, type Conditions } from '@bikeskilog/core/api';
import type { ProviderActivity } from '@bikeskilog/providers';

const TITLE_PATTERNS = { powder: /\bpow(der)?\b/i, packed: /\b(packed|hardpack)\b/i, ice: /\bic[ey]\b/i };

/**
 * Preselects the snow when a snow day's title names exactly one kind. The day counts only after the user confirms it.
 * A ride counts at once, so its conditions are never inferred.
 */
export function suggestSnowConditions({
  sport,
  title = '',
}: Pick<ProviderActivity, 'sport' | 'title'>): Conditions | null {
  if (sport !== 'ski' && sport !== 'snowboard') return null;
  const matches = SNOW_CONDITIONS.filter((conditions) => TITLE_PATTERNS[conditions].test(title));
  return matches.length === 1 ? matches[0] : null;
}
