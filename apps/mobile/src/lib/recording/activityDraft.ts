import type { NewActivity } from '../../store/writes/activities';
import type { RecordingProgress } from './recording';

/** The activity that a stopped recording becomes. Its times apply only without a track, whose own totals replace them. */
export function createActivityDraft({ header, track, durationSec }: RecordingProgress): NewActivity {
  const { id, sport, gearId, notMyGear, conditions, utcOffsetMin, intervals } = header;
  const startSec = track ? track.points[0].t : intervals[0].startSec;
  const endSec = intervals[intervals.length - 1].endSec ?? startSec + durationSec;
  return {
    id,
    sport,
    gearId,
    notMyGear,
    conditions,
    utcOffsetMin,
    startAt: new Date(startSec * 1000).toISOString(),
    movingSec: durationSec,
    elapsedSec: endSec - startSec,
  };
}
