import { hasShock, type Gear, type SuspensionSetting, type SuspensionSetup } from '@bikeskilog/core/api';
import type { Measure } from '@bikeskilog/core/format';

export const SETTINGS: Record<SuspensionSetting, { label: string; shortLabel: string; unit: string }> = {
  forkPsi: { label: 'Fork pressure', shortLabel: 'Fork', unit: 'psi' },
  shockPsi: { label: 'Shock pressure', shortLabel: 'Shock', unit: 'psi' },
  sagPct: { label: 'Sag', shortLabel: 'Sag', unit: '%' },
  reboundClicks: { label: 'Rebound', shortLabel: 'Rebound', unit: 'clicks' },
  compressionClicks: { label: 'Compression', shortLabel: 'Compression', unit: 'clicks' },
};

export const listSettings = (gear: Gear): SuspensionSetting[] =>
  (Object.keys(SETTINGS) as SuspensionSetting[]).filter((setting) => setting !== 'shockPsi' || hasShock(gear));

/** Returns null if `setup` has no value for `setting`. */
export function formatSetting(setup: SuspensionSetup, setting: SuspensionSetting): Measure | null {
  const value = setup[setting];
  if (value === null) return null;
  const unit = value === 1 && SETTINGS[setting].unit === 'clicks' ? 'click' : SETTINGS[setting].unit;
  return { value: String(value), unit, text: unit === '%' ? `${value}%` : `${value} ${unit}` };
}

/** "Fork 72 psi · Sag 28% · Rebound 6 clicks" */
export function formatSetupSummary(setup: SuspensionSetup, gear: Gear): string {
  const values = listSettings(gear).flatMap((setting) => {
    const measure = formatSetting(setup, setting);
    // No-break spaces keep each label on the same line as its value.
    return measure ? `${SETTINGS[setting].shortLabel} ${measure.text}`.replaceAll(' ', '\u00A0') : [];
  });
  return values.join(' · ') || 'No values logged';
}
