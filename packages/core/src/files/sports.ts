import type { Setting, Sport } from '../api';

/** The first match decides, so the sports that contain another's name come first. */
const SPORT_PATTERNS: [RegExp, Sport | 'other'][] = [
  [/motor|horse|snowmobil|(nordic|cross ?country|xc|roller|water|jet|skate) ?ski/, 'other'],
  [/snow ?board|splitboard/, 'snowboard'],
  [/(\b|alpine|backcountry)ski(ing)?\b/, 'ski'],
  [/cycl|bik(e|ing)|ride\b|\be? ?mtb\b|\bbmx\b/, 'ride'],
  [
    /run\b|running|walk|hik(e|ing)|swim|row(ing)?\b|paddl|kayak|canoe|sail|surf|skat(e|ing)|snowshoe|climbing|mountaineering|golf|yoga|training|workout|fitness|transition|driving|flying/,
    'other',
  ],
];

/** Converts a label such as "AlpineSki" or "CYCLING_SPORT" to lower-case words. */
export const normalizeSportLabel = (label: string): string =>
  label
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();

/** Returns null when `label` names no known sport. */
export function parseSport(label: string): Sport | 'other' | null {
  const words = normalizeSportLabel(label);
  return SPORT_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export function parseSetting(label: string, deviceName: string): Setting {
  const words = normalizeSportLabel(label);
  if (words.includes('virtual') || /zwift|rouvy|mywhoosh/i.test(deviceName)) return 'virtual';
  return /indoor|\bspin(ning)?\b|trainer/.test(words) ? 'indoor' : 'outdoor';
}
