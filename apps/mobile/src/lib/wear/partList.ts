import { countOf, partLabel } from '@bikeskilog/core/format';
import type { GearPartWear } from '@bikeskilog/core/wear';

/** Keeps a toast or a notification to a few lines. */
const MAX_NAMED_PARTS = 6;

/** "Brake pads, Chain on Enduro; Wax on Powder skis" */
export function formatPartList(parts: readonly GearPartWear[]): string {
  const namedParts = parts.slice(0, MAX_NAMED_PARTS);
  const phrases = [...new Set(namedParts.map(({ gear }) => gear))].map((gear) => {
    const labels = namedParts.filter((wear) => wear.gear === gear).map(({ part }) => partLabel(part));
    return `${labels.join(', ')} on ${gear.name}`;
  });
  if (parts.length > MAX_NAMED_PARTS) phrases.push(countOf(parts.length - MAX_NAMED_PARTS, 'more part'));
  return phrases.join('; ');
}
