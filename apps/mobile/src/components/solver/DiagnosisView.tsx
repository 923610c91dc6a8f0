import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { hasFork } from '@bikeskilog/core/api';
import { PART_LABELS } from '@bikeskilog/core/format';
import type { Diagnosis, Hazard } from '@bikeskilog/core/solver';
import { space } from '../../constants/theme';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { Group, Hint, Notice, Row, Section, Text } from '../common';
import { PartRow } from '../gear/PartRow';
import { formatSetting, formatSetupSummary, SETTINGS } from '../suspension/settings';
import { useSetups } from '../suspension/useSetups';

const HAZARD_REASONS: Record<Hazard, string> = {
  brakes: 'You need both brakes working fully.',
  steering: 'A fault in the steering can throw you without warning.',
  crack: 'A crack can grow and break without warning.',
  failure: 'It could fail on the trail, or damage other parts.',
};

interface DiagnosisProps {
  diagnosis: Diagnosis;
  gearWear: GearWearWithRecords;
}

function PartsToCheck({ diagnosis: { trackedParts = [], otherParts = [] }, gearWear }: DiagnosisProps) {
  const partWears = gearWear.parts.filter(
    ({ part }) => part.enabled && trackedParts.some((kind) => kind === part.kind),
  );
  const disabledKinds = trackedParts.filter((kind) => !partWears.some(({ part }) => part.kind === kind));
  if (trackedParts.length + otherParts.length === 0) return null;
  return (
    <Section title="Parts to check">
      <Group>
        {partWears.map((wear) => (
          <PartRow key={wear.part.id} gear={gearWear.gear} wear={wear} />
        ))}
        {[...disabledKinds.map((kind) => PART_LABELS[kind]), ...otherParts].map((name) => (
          <Row key={name} title={name} />
        ))}
      </Group>
    </Section>
  );
}

function SettingsToCheck({
  diagnosis: { setupSettings = [], otherSettings = [] },
  gearWear: { gear },
}: DiagnosisProps) {
  const currentSetup = useSetups(gear.id).at(0);
  const showsSetupLink = currentSetup ? hasFork(gear) : setupSettings.length > 0;
  return (
    <>
      {setupSettings.length + otherSettings.length > 0 && (
        <Section title="Settings to check">
          <Group>
            {setupSettings.map((setting) => {
              const measure = currentSetup && formatSetting(currentSetup, setting);
              const value = <Text kind={measure ? 'smallFigure' : 'detail'}>{measure?.text ?? 'Not logged'}</Text>;
              return <Row key={setting} title={SETTINGS[setting].label} trailing={value} />;
            })}
            {otherSettings.map((name) => (
              <Row key={name} title={name} />
            ))}
          </Group>
        </Section>
      )}
      {showsSetupLink && (
        <Section title="Current setup">
          <Group>
            <Row
              title={currentSetup?.label ?? 'No setup logged yet'}
              detail={currentSetup ? formatSetupSummary(currentSetup, gear) : 'Log it before you change anything'}
              onPress={() => router.push(`/gear/${gear.id}?tab=suspension`)}
            />
          </Group>
        </Section>
      )}
    </>
  );
}

export function DiagnosisView(props: DiagnosisProps) {
  const { title, steps, hazard } = props.diagnosis;
  return (
    <>
      <Text kind="headline" role="heading">
        {title}
      </Text>
      {hazard && (
        <Notice
          icon="alert-octagon-outline"
          tone="due"
          title="Do not ride until this is checked"
          detail={HAZARD_REASONS[hazard]}
        />
      )}
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text kind="smallFigure" tone="action">
            {index + 1}
          </Text>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      <PartsToCheck {...props} />
      <SettingsToCheck {...props} />
      <Hint>This is the likeliest cause. Follow the maker’s manual, and ask a shop if you are unsure.</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  stepText: { flex: 1 },
});
