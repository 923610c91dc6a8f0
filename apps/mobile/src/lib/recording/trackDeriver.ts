import { createLiveTrack, type AltitudeSource } from '@bikeskilog/core/track';
import { chooseAltitudeSource, createAltitudeMerger } from './altitude';
import { createPressureValidator } from './barometer';
import type { StoredFix } from './chunk';
import type { RecordingHeader } from './header';

/** A fix that lies inside one of the recording's intervals. */
interface Sample {
  fix: StoredFix;
  intervalIndex: number;
  /** Null where the fix has none or it is implausible. */
  pressureAltitudeM: number | null;
}

function createPipeline(sport: RecordingHeader['sport'], altitudeSource: AltitudeSource) {
  const liveTrack = createLiveTrack({ sport, altitudeSource });
  const mergeAltitudes = createAltitudeMerger(altitudeSource);
  let sampleCount = 0;

  function addNewSamples(samples: readonly Sample[]) {
    for (; sampleCount < samples.length; sampleCount++) {
      const { fix, intervalIndex, pressureAltitudeM } = samples[sampleCount];
      if (sampleCount > 0 && intervalIndex !== samples[sampleCount - 1].intervalIndex) liveTrack.addPause();
      const ele = mergeAltitudes(fix.t, pressureAltitudeM, fix.gpsAltitudeM);
      liveTrack.addPoint({ t: fix.t, lat: fix.lat, lon: fix.lon, ele, speed: fix.speedMps ?? undefined });
    }
  }

  return { sport, altitudeSource, liveTrack, addNewSamples };
}

/**
 * Derives the track from `fixes`, a time-sorted array that grows in place. Each fix is read once, and the result does
 * not depend on how the calls were spaced. A change to what was already read requires a new deriver.
 */
export function createTrackDeriver(fixes: readonly StoredFix[]) {
  const validatePressure = createPressureValidator();
  const samples: Sample[] = [];
  let readCount = 0;
  let intervalIndex = 0;
  let barometerCount = 0;
  let altitudeSource: AltitudeSource = 'gps';
  let pipeline: ReturnType<typeof createPipeline> | null = null;

  function readFix(fix: StoredFix, intervals: RecordingHeader['intervals']) {
    while (fix.t > (intervals[intervalIndex].endSec ?? Infinity)) intervalIndex++;
    if (fix.t < intervals[intervalIndex].startSec) return;
    const pressureAltitudeM = validatePressure(fix);
    samples.push({ fix, intervalIndex, pressureAltitudeM });
    if (pressureAltitudeM !== null) barometerCount++;
    altitudeSource = chooseAltitudeSource(altitudeSource, barometerCount / samples.length);
  }

  return {
    getReadCount: () => readCount,

    /** `openEndSec` stands in for the end of an open interval. */
    updateTrack({ sport, intervals }: RecordingHeader, openEndSec: number) {
      const endSec = intervals[intervals.length - 1].endSec ?? openEndSec;
      for (; readCount < fixes.length && fixes[readCount].t <= endSec; readCount++)
        readFix(fixes[readCount], intervals);
      if (pipeline?.sport !== sport || pipeline.altitudeSource !== altitudeSource) {
        pipeline = createPipeline(sport, altitudeSource);
      }
      pipeline.addNewSamples(samples);
      return pipeline.liveTrack;
    },
  };
}
