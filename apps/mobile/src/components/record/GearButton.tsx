import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPORT_OF_GEAR, sportField, type Gear, type Sport } from '@bikeskilog/core/api';
import { SPORT_LABELS } from '@bikeskilog/core/format';
import { seasonTone, SPORT_ICONS } from '../../constants/icons';
import { colors, radius, space, touch } from '../../constants/theme';
import { useAppSelector, useRecord } from '../../hooks/useAccount';
import type { StartOptions } from '../../lib/recording/header';
import { selectActiveGear } from '../../store/selectors';
import { Icon, OptionSheet, Tap, Text, type Option } from '../common';
import { gearOption } from '../pickers/GearPicker';
import { useAddGear } from '../pickers/useAddGear';

const ADD_GEAR_OPTION: Option<string> = { value: 'add', title: 'Add gear', icon: 'plus', tone: 'secondary' };

const createSportOption = (sport: Sport): Option<string> => ({
  value: sport,
  title: SPORT_LABELS[sport],
  detail: 'Choose the gear when you save',
  icon: SPORT_ICONS[sport],
  tone: 'secondary',
});

interface GearButtonProps {
  value: StartOptions;
  onChange(value: StartOptions): void;
}

/** Chooses the gear, which sets the sport, or a sport alone. */
export function GearButton({ value, onChange }: GearButtonProps) {
  const activeGear = useAppSelector(selectActiveGear);
  const selectedGear = useRecord('gear', value.gearId);
  const [isOpen, setIsOpen] = useState(false);
  const title = selectedGear?.name ?? SPORT_LABELS[value.sport];
  const selectGear = (gear: Gear) => onChange({ sport: SPORT_OF_GEAR[gear.type], gearId: gear.id });
  const openAddGear = useAddGear(selectGear);

  function selectOption(optionValue: string) {
    const gear = activeGear.find(({ id }) => id === optionValue);
    const sport = sportField.options.find((name) => name === optionValue);
    if (gear) selectGear(gear);
    else if (sport) onChange({ sport, gearId: null });
    else openAddGear(value.sport);
  }

  return (
    <>
      <Tap aria-label={`Gear: ${title}`} onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.pill}>
          <Icon name={SPORT_ICONS[value.sport]} tone={seasonTone(value.sport)} />
          <Text kind="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" tone="secondary" size={20} />
        </View>
      </Tap>
      <OptionSheet
        title="Gear"
        options={[...activeGear.map(gearOption), ...sportField.options.map(createSportOption), ADD_GEAR_OPTION]}
        value={selectedGear?.id ?? value.sport}
        onChange={selectOption}
        open={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: touch.glove, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.button,
    paddingLeft: space.lg,
    paddingRight: space.md,
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});
