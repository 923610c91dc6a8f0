import { useState } from 'react';
import { defaultGearId } from '@bikeskilog/core/activity';
import { DEFAULT_GEAR_FIELD, gearTypeField, SPORT_OF_GEAR, type GearType } from '@bikeskilog/core/api';
import { GEAR_TYPE_LABELS } from '@bikeskilog/core/format';
import { GEAR_ICONS } from '../../constants/icons';
import { useAccount, useAppSelector, useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { selectActiveGear } from '../../store/selectors';
import { editProfile } from '../../store/writes/profile';
import { Group, Hint, Icon, OptionSheet, Row, Section, type Option } from '../common';
import { gearOption } from '../pickers/GearPicker';
import { ReminderSettings } from './ReminderSettings';

const NO_DEFAULT: Option<null> = {
  value: null,
  title: 'No default',
  detail: 'With more than one, imports ask for gear',
  icon: 'help',
  tone: 'secondary',
};

function DefaultGearRow({ type }: { type: GearType }) {
  const account = useAccount();
  const profile = useProfile();
  const candidates = useAppSelector(selectActiveGear).filter((gear) => gear.type === type);
  const [isOpen, setOpen] = useState(false);
  const field = DEFAULT_GEAR_FIELD[type];
  const setDefault = useAction((gearId: string | null) => editProfile(account, { [field]: gearId }));

  const title = `Default ${GEAR_TYPE_LABELS[type].toLowerCase()}`;
  const effectiveId = defaultGearId(SPORT_OF_GEAR[type], profile, candidates);
  return (
    <>
      <Row
        title={title}
        detail={candidates.find(({ id }) => id === effectiveId)?.name ?? NO_DEFAULT.title}
        leading={<Icon name={GEAR_ICONS[type]} tone="secondary" />}
        onPress={() => setOpen(true)}
      />
      <OptionSheet<string | null>
        title={title}
        open={isOpen}
        onClose={() => setOpen(false)}
        options={[...candidates.map(gearOption), NO_DEFAULT]}
        value={profile[field] === effectiveId ? effectiveId : null}
        onChange={setDefault.run}
      />
    </>
  );
}

export function WearSettings() {
  const activeGear = useAppSelector(selectActiveGear);
  const ownedTypes = gearTypeField.options.filter((type) => activeGear.some((gear) => gear.type === type));
  return (
    <>
      {ownedTypes.length > 0 && (
        <Section title="Default gear">
          <Group>
            {ownedTypes.map((type) => (
              <DefaultGearRow key={type} type={type} />
            ))}
          </Group>
          <Hint>Imported rides and snow days start out with this gear.</Hint>
        </Section>
      )}
      <ReminderSettings />
    </>
  );
}
