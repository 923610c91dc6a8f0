import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Activity } from '@bikeskilog/core/api';
import { SPORT_LABELS } from '@bikeskilog/core/format';
import type { Track, TrackAnalysis } from '@bikeskilog/core/track';
import { space } from '../../../constants/theme';
import { useAccount, useFormat } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { getAnalysis } from '../../../lib/activity/analysisCache';
import { getRangeFigures } from '../../../lib/activity/figures';
import { getTrim } from '../../../lib/activity/trim';
import { goBack } from '../../../lib/navigation';
import { observable } from '../../../lib/observable';
import { editActivity } from '../../../store/writes/activities';
import { Button, ButtonRow, Card, Screen, Text, useToast } from '../../common';
import { ActivityMap } from '../ActivityMap';
import { ProfileChart } from '../chart/ProfileChart';
import { FigureRow } from '../Figures';
import { TrimHandles } from './TrimHandles';
import { TrimStepper } from './TrimStepper';

interface TrimEditorProps {
  activity: Activity;
  track: Track;
  /** The analysis of the whole track. */
  untrimmed: TrackAnalysis;
}

export function TrimEditor({ activity, track, untrimmed }: TrimEditorProps) {
  const account = useAccount();
  const format = useFormat();
  const showToast = useToast();

  const saved = getAnalysis(track, activity);
  const [range, setRange] = useState({ startIdx: saved.firstIdx, endIdx: saved.lastIdx });
  const [isDragging, setDragging] = useState(false);
  const [dragCursor] = useState(() => observable<number | null>(null));
  const trim = getTrim(track, range);
  const isChanged = range.startIdx !== saved.firstIdx || range.endIdx !== saved.lastIdx;
  const releaseLeaveGuard = useLeaveGuard(isChanged);

  const saveAction = useAction(async () => {
    await editActivity(account, activity, { trim });
    releaseLeaveGuard();
    goBack(`/activity/${activity.id}`);
    showToast(trim ? 'Trim saved' : 'Trim undone');
  });

  function handleDrag(index: number | null) {
    dragCursor.set(index);
    setDragging(index !== null);
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Keep it all"
        kind="secondary"
        disabled={trim === null}
        onPress={() => setRange({ startIdx: untrimmed.firstIdx, endIdx: untrimmed.lastIdx })}
      />
      <Button label="Save" disabled={!isChanged} busy={saveAction.busy} onPress={saveAction.run} />
    </ButtonRow>
  );
  const stepperProps = { track, timeline: untrimmed, utcOffsetMin: activity.utcOffsetMin, range, onChange: setRange };

  return (
    <Screen bare title={`Trim ${SPORT_LABELS[activity.sport].toLowerCase()}`} footer={footer}>
      {activity.setting === 'outdoor' && (
        <ActivityMap
          label="Map of the part to keep"
          track={track}
          analysis={untrimmed}
          highlight={trim && !isDragging ? range : null}
          cursor={dragCursor}
          style={styles.map}
        />
      )}
      <ScrollView style={styles.controls} contentContainerStyle={styles.content}>
        <FigureRow figures={getRangeFigures(untrimmed, range, format)} />
        <Card style={styles.card}>
          <Text kind="detail">Drag the handles around the part to keep. You can undo a trim at any time.</Text>
          <ProfileChart
            analysis={untrimmed}
            renderOverlay={(layout) => (
              <TrimHandles layout={layout} timeline={untrimmed} range={range} onChange={setRange} onDrag={handleDrag} />
            )}
          />
          <TrimStepper {...stepperProps} edge="startIdx" label="Start" />
          <TrimStepper {...stepperProps} edge="endIdx" label="End" />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 160 },
  controls: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  card: { padding: space.md },
});
