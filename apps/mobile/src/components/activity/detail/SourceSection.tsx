import { StyleSheet, View } from 'react-native';
import type { Activity, Source } from '@bikeskilog/core/api';
import { localTime, SOURCE_LABELS } from '@bikeskilog/core/format';
import { Button, Group, Icon, Row, Section } from '../../common';
import { SyncChip } from '../../sync/SyncChip';
import { useEditActivity } from './useActivityActions';

function describeSource(source: Source): string {
  if (source === 'recorded') return `Recorded with ${SOURCE_LABELS.recorded}`;
  return `Imported from ${source === 'file' ? 'a file' : SOURCE_LABELS[source]}`;
}

/** Garmin's attribution terms require the brand and the model together. */
function describeDevice({ source, deviceName }: Activity): string | undefined {
  if (!deviceName) return undefined;
  return source === 'garmin' && !/garmin/i.test(deviceName) ? `${SOURCE_LABELS.garmin} ${deviceName}` : deviceName;
}

/** The activity's origin and upload state, and its trim if it has one. */
export function SourceSection({ activity }: { activity: Activity }) {
  const editAction = useEditActivity(activity);
  const { source, trim, utcOffsetMin } = activity;
  const formatTime = (instant: string) => localTime({ startAt: instant, utcOffsetMin });

  return (
    <Section title="Source">
      <Group>
        <Row
          title={describeSource(source)}
          detail={describeDevice(activity)}
          leading={<Icon name={source === 'recorded' ? 'cellphone' : 'tray-arrow-down'} tone="secondary" />}
        >
          <View style={styles.chip}>
            <SyncChip id={activity.id} />
          </View>
        </Row>
        {trim && (
          <Row
            title="Trimmed"
            detail={`Keeps ${formatTime(trim.startAt)} to ${formatTime(trim.endAt)}`}
            leading={<Icon name="content-cut" tone="secondary" />}
            trailing={
              <Button
                label="Undo trim"
                kind="secondary"
                size="thumb"
                busy={editAction.busy}
                onPress={() => editAction.run({ trim: null }, 'Trim undone')}
              />
            }
          />
        )}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'flex-start' },
});
