import { DEFAULT_GEAR_FIELD, GEAR_OF_SPORT, type Gear, type Profile, type Sport } from '../api';

/** The gear that an import gets: the rider's default for the sport, else their only active item of that type. */
export function defaultGearId(sport: Sport, profile: Profile, gear: Gear[]): string | null {
  const type = GEAR_OF_SPORT[sport];
  const active = gear.filter((item) => item.type === type && !item.retired);
  const preferred = active.find((item) => item.id === profile[DEFAULT_GEAR_FIELD[type]]);
  return preferred?.id ?? (active.length === 1 ? active[0].id : null);
}
