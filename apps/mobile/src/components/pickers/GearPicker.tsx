import { gearFitsSport, type Gear, type Sport } from '@bikeskilog/core/api';
import { gearKindLabel } from '@bikeskilog/core/format';
import type { GearChoice } from '@bikeskilog/core/wear';
import { router } from 'expo-router';
import { GEAR_ICONS, seasonTone } from '../../constants/icons';
import { useAppSelector, useRecord, useRecords } from '../../hooks/useAccount';
import { selectActiveGear } from '../../store/selectors';
import { Picker, type Option } from '../common';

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
  /** Offers only the gear that fits this sport. Without it, all gear is offered. */
  sport?: Sport;
  /** Also offers retired gear, for assigning past activities. */
  includeRetired?: boolean;
  value: GearChoice;
  onChange(choice: GearChoice): void;
}

export function GearPicker({ sport, includeRetired, value, onChange }: GearPickerProps) {
  const activeGear = useAppSelector(selectActiveGear);
  const retiredGear = useRecords('gear').filter((gear) => includeRetired && gear.retired);
  const offered = [...activeGear, ...retiredGear].filter((gear) => !sport || gearFitsSport(gear.type, sport));
  const current = useRecord('gear', value.gearId);

  function choose(chosen: string) {
    if (chosen === ADD.value) router.push({ pathname: '/gear/new', params: sport && { sport } });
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
