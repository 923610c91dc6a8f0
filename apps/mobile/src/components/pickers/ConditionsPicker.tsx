import { conditionsFor, type Conditions, type Sport } from '@bikeskilog/core/api';
import { CONDITIONS_LABELS } from '@bikeskilog/core/format';
import { FACTOR_TENTHS } from '@bikeskilog/core/wear';
import { CONDITIONS_ICONS, seasonTone } from '../../constants/icons';
import { Picker, type Option } from '../common';

export const conditionsTitle = (sport: Sport): string => (sport === 'ride' ? 'Trail conditions' : 'Snow conditions');

function wearNote(sport: Sport, conditions: Conditions): string {
  const worn = sport === 'ride' ? 'parts' : 'edges';
  const tenths = FACTOR_TENTHS[conditions];
  return tenths === 10 ? `Wears ${worn} at the normal rate` : `Wears ${worn} ${tenths / 10} times as fast`;
}

interface ConditionsPickerProps {
  sport: Sport;
  value: Conditions | null;
  onChange(conditions: Conditions | null): void;
}

export function ConditionsPicker({ sport, value, onChange }: ConditionsPickerProps) {
  const notSet: Option<null> = {
    value: null,
    title: 'Not set',
    detail: sport === 'ride' ? 'Counts as normal wear' : 'Pick the snow to count this day',
    icon: 'weather-partly-cloudy',
    tone: sport === 'ride' ? 'secondary' : 'soon',
  };
  const options = conditionsFor(sport).map((conditions) => ({
    value: conditions,
    title: CONDITIONS_LABELS[conditions],
    detail: wearNote(sport, conditions),
    icon: CONDITIONS_ICONS[conditions],
    tone: seasonTone(sport),
  }));
  return (
    <Picker<Conditions | null>
      label={conditionsTitle(sport)}
      options={sport === 'ride' ? [...options, notSet] : options}
      value={value}
      unset={notSet}
      onChange={onChange}
    />
  );
}
