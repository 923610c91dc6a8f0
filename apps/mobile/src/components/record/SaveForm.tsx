import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { completeTotals, SPORT_OF_GEAR, type ActivityTotals } from '@bikeskilog/core/api';
import { formatClock, formatNumber, SPORT_LABELS } from '@bikeskilog/core/format';
import { analyzeTrack } from '@bikeskilog/core/track';
import { useAppSelector, useFormat, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { createActivityDraft } from '../../lib/recording/activityDraft';
import type { RecordingProgress } from '../../lib/recording/recording';
import { Button, ButtonRow, Field, Hint, Screen, Stat, StatRow, useToast } from '../common';
import { WearPreview } from '../gear/WearPreview';
import { ConditionsPicker, conditionsTitle } from '../pickers/ConditionsPicker';
import { GearPicker, type GearChoice } from '../pickers/GearPicker';
import { DoubleTapGuard } from './DoubleTapGuard';
import { getSportNoun } from './labels';
import { useDiscardRecording, useResumeRecording } from './useRecordingActions';
import { WarningNotice } from './WarningNotice';

const returnToRecordTab = () => router.dismissTo('/record');

/** The totals that the activity will have, including the pedaled time that the wear preview needs. */
function useActivityTotals(progress: RecordingProgress): ActivityTotals {
  const { track, pointCount } = progress;
  const { sport } = progress.header;
  const trackTotals = useMemo(
    () => track && analyzeTrack({ ...track, points: track.points.slice(0, pointCount) }, { sport }).totals,
    [track, pointCount, sport],
  );
  return trackTotals ?? completeTotals(createActivityDraft(progress));
}

function SaveStats({ progress, totals }: { progress: RecordingProgress; totals: ActivityTotals }) {
  const format = useFormat();
  const clock = formatClock(totals.movingSec);
  if (!progress.track) {
    return (
      <>
        <StatRow>
          <Stat label="Timer" value={clock} />
        </StatRow>
        <Hint icon="map-marker-off-outline">No GPS track was recorded, so the timer counts.</Hint>
      </>
    );
  }
  return progress.header.sport === 'ride' ? (
    <StatRow>
      <Stat label="Moving" value={clock} />
      <Stat label="Distance" {...format.distance(totals.distanceM)} />
      <Stat label="Climb" {...format.height(totals.climbM)} />
    </StatRow>
  ) : (
    <StatRow>
      <Stat label="Descent" {...format.height(totals.descentM)} />
      <Stat label="Runs" value={formatNumber(totals.runs)} />
      <Stat label="Moving" value={clock} />
    </StatRow>
  );
}

/** Each choice is stored with the recording at once, so leaving this screen or a crash loses none. */
export function SaveForm({ progress }: { progress: RecordingProgress }) {
  const { recorder } = useServices();
  const showToast = useToast();
  const allGear = useRecords('gear');
  const isOnline = useAppSelector((state) => state.sync.online);
  const totals = useActivityTotals(progress);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { header } = progress;
  const { id, sport, gearId, notMyGear, conditions } = header;
  const noun = getSportNoun(sport);
  const isGearMissing = sport !== 'ride' && !notMyGear && !allGear.some((gear) => gear.id === gearId);
  const isSnowMissing = sport !== 'ride' && conditions === null;

  const resume = useResumeRecording(returnToRecordTab);
  const discard = useDiscardRecording(header, returnToRecordTab);
  const save = useAction(async () => {
    setIsSubmitted(true);
    if (isGearMissing || isSnowMissing) return;
    const activity = await recorder.save();
    if (!activity) return;
    showToast(`${SPORT_LABELS[activity.sport]} saved`);
    router.replace(`/activity/${activity.id}`);
  });

  function selectGear(choice: GearChoice) {
    const gear = allGear.find((item) => item.id === choice.gearId);
    void recorder.setChoices({ ...choice, sport: gear ? SPORT_OF_GEAR[gear.type] : sport });
  }

  const footer = (
    <DoubleTapGuard>
      <Button label="Keep recording" icon="play" kind="plain" disabled={save.busy} onPress={resume.run} />
      <ButtonRow>
        <Button label="Discard" kind="secondary" disabled={save.busy} onPress={discard.run} />
        <Button label="Save" busy={save.busy} onPress={save.run} />
      </ButtonRow>
    </DoubleTapGuard>
  );
  return (
    <Screen title={`Save ${noun}`} onBack={returnToRecordTab} footer={footer}>
      <WarningNotice progress={progress} />
      <SaveStats progress={progress} totals={totals} />
      {progress.track && totals.movingSec === 0 && <Hint>No movement was recorded, so this adds no wear.</Hint>}
      <Field label="Gear" error={isSubmitted && isGearMissing ? 'Choose the skis or board you used' : undefined}>
        <GearPicker sport={sport} includeOtherSports value={header} onChange={selectGear} />
      </Field>
      <Field
        label={conditionsTitle(sport)}
        error={isSubmitted && isSnowMissing ? 'Choose the snow you had' : undefined}
      >
        <ConditionsPicker
          sport={sport}
          value={conditions}
          onChange={(chosen) => void recorder.setChoices({ conditions: chosen })}
        />
      </Field>
      <WearPreview
        gearId={gearId}
        activity={{ ...totals, id, sport, conditions, confirmed: true, duplicateOf: null }}
      />
      {!isOnline && <Hint icon="cloud-off-outline">Offline. This {noun} stays on your phone until it uploads.</Hint>}
    </Screen>
  );
}
