import type { Conditions, GearType, Sport } from '@bikeskilog/core/api';
import type { IconName } from '../components/common/Icon';
import type { Tone } from './theme';

export const GEAR_ICONS: Record<GearType, IconName> = { bike: 'bike', skis: 'ski', snowboard: 'snowboard' };
export const SPORT_ICONS: Record<Sport, IconName> = { ride: 'bike', ski: 'ski', snowboard: 'snowboard' };

export const CONDITIONS_ICONS: Record<Conditions, IconName> = {
  dry: 'weather-sunny',
  hero: 'star-four-points-outline',
  wet: 'water-outline',
  mud: 'weather-pouring',
  powder: 'weather-snowy-heavy',
  packed: 'texture',
  ice: 'snowflake',
};

/** Green for bikes and rides, blue for everything on snow. */
export const seasonTone = (kind: GearType | Sport): Tone => (kind === 'bike' || kind === 'ride' ? 'action' : 'snow');
