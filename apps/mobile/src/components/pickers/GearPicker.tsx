import { gearFitsSport, type Gear, type Sport } from '@bikeskilog/core/api';
import { gearKindLabel } from '@bikeskilog/core/format';
import type { GearChoice } from '@bikeskilog/core/wear';
import { GEAR_ICONS, seasonTone } from '../../constants/icons';
import { useAppSelector, useRecord, useRecords } from '../../hooks/useAccount';
import { selectActiveGear } from '../../store/selectors';
import { Picker, type Option } from '../common';
import { useAddGear } from './useAddGear';

export type { GearChoice };

const NOT_MINE: Option<string> = {
  value: 'notMine',
  title: 'Not my gear',
  detail: 'Rented or borrowed, so it adds no wear',
  icon: 'account-switch-outline',
  tone: 'secondary',
};
const ADD: Option<string> = { value: 'add', title: 'Add gear', icon: 'plus', tone: 'secondary' };

const REMOVED = {
  title: 'Gear removed',
  detail: 'Pick other gear to count this wear',
  icon: 'delete-outline',
  tone: 'secondary',
} as const;
const UNCHOSEN = { title: 'Choose gear', detail: 'Wear counts once you pick it', icon: 'help', tone: 'soon' } as const;

export const gearOption = (gear: Gear): Option<string> => ({
  value: gear.id,
  title: gear.name,
  detail: gear.retired ? `${gearKindLabel(gear)} · Retired` : gearKindLabel(gear),
  icon: GEAR_ICONS[gear.type],
  tone: seasonTone(gear.type),
});

interface GearPickerProps {
  sport: Sport;
  /** Also offers gear that does not fit `sport`. */
  includeOtherSports?: boolean;
  /** Also offers retired gear, for assigning past activities. */
  includeRetired?: boolean;
  value: GearChoice;
  onChange(choice: GearChoice): void;
}

export function GearPicker({ sport, includeOtherSports, includeRetired, value, onChange }: GearPickerProps) {
  const activeGear = useAppSelector(selectActiveGear);
  const retiredGear = useRecords('gear').filter((gear) => includeRetired && gear.retired);
  const isOffered = (gear: Gear) => includeOtherSports || gearFitsSport(gear.type, sport);
  const offered = [...activeGear, ...retiredGear].filter(isOffered);
  const current = useRecord('gear', value.gearId);
  const openAddGear = useAddGear((gear) => {
    if (isOffered(gear)) onChange({ gearId: gear.id, notMyGear: false });
  });

  function choose(chosen: string) {
    if (chosen === ADD.value) openAddGear(sport);
    else onChange(chosen === NOT_MINE.value ? { gearId: null, notMyGear: true } : { gearId: chosen, notMyGear: false });
  }

  return (
    <Picker
      label="Gear"
      options={[...offered.map(gearOption), NOT_MINE, ADD]}
      value={value.notMyGear ? NOT_MINE.value : (value.gearId ?? undefined)}
      unset={current ? gearOption(current) : value.gearId ? REMOVED : UNCHOSEN}
      onChange={choose}
    />
  );
}
