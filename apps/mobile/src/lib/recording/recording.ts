import type { LiveTotals, Track } from '@bikeskilog/core/track';
import type { Clock, KeyValueStorage } from '../services/base';
import type { LocationFix } from '../services/recording';
import { quantizeFix } from './chunk';
import { createClockOffsetDetector, type ClockOffset } from './clockOffset';
import { classifyFix, getGpsQuality, type GpsQuality, type GpsSignal } from './gpsQuality';
import {
  closeInterval,
  getLastInterval,
  getTimerSec,
  mergeChoices,
  openInterval,
  toEpochSec,
  updateLastInterval,
  type RecordingChoices,
  type RecordingHeader,
} from './header';
import { createJournalWriter, type JournalContent } from './journal';
import { findEndOfTravelSec, MAX_OUTAGE_SEC } from './outage';
import { createTrackDeriver } from './trackDeriver';

/** A fix stamped further ahead of the clock has a faulty timestamp. */
const MAX_TIMESTAMP_LEAD_SEC = 30;

export interface RecordingProgress {
  header: RecordingHeader;
  /** Null with fewer than two points. Its arrays grow in place, which `pointCount` signals. */
  track: Track | null;
  pointCount: number;
  totals: LiveTotals;
  /** Moving time or, without a track, the timer. */
  durationSec: number;
  gpsQuality: GpsQuality;
}

interface RecordingDependencies {
  clock: Clock;
  storage: KeyValueStorage;
  getPressureAltitudeM(phoneTimeMs: number): number | null;
}

/** One recording in memory. Its track is a function of its header and its fixes, whatever order they arrived in. */
export function createRecording(content: JournalContent, dependencies: RecordingDependencies) {
  const { clock, storage, getPressureAltitudeM } = dependencies;
  const { fixes, lastActiveSec } = content;
  const writer = createJournalWriter(storage, content);
  const detectClockOffset = createClockOffsetDetector();
  let { header } = content;
  let deriver = createTrackDeriver(fixes);
  let signal: GpsSignal = { fix: null, updatedAtMs: clock.now() };

  const getNowSec = () => toEpochSec(clock.now() + header.clockOffsetMs);

  /** `timeSec`, or the time of a fix that is stamped slightly later. */
  function getIntervalEndSec(timeSec: number): number {
    const lastFix = fixes.findLast((fix) => fix.t <= timeSec + MAX_TIMESTAMP_LEAD_SEC);
    return Math.max(timeSec, lastFix?.t ?? timeSec);
  }

  function includeTravelAfterOutage() {
    const outageStartSec = getLastInterval(header).endSec ?? Infinity;
    const latestSec = getIntervalEndSec(getNowSec());
    const endSec = findEndOfTravelSec(fixes.filter(({ t }) => t > outageStartSec && t <= latestSec));
    if (endSec !== null) header = updateLastInterval(header, { endSec });
  }

  /** Ends the recording after an outage, so that the rider decides what happens to it. */
  function resolveOutage() {
    if (header.outageStartSec === null) return;
    const endSec = getIntervalEndSec(header.outageStartSec);
    header = closeInterval({ ...header, outageStartSec: null }, 'interrupted', endSec);
    deriver = createTrackDeriver(fixes);
    includeTravelAfterOutage();
  }

  function applyClockOffset({ offsetMs, firstTimestampMs }: ClockOffset) {
    const startSec = Math.min(getLastInterval(header).startSec, toEpochSec(firstTimestampMs));
    header = updateLastInterval({ ...header, clockOffsetMs: offsetMs }, { startSec });
    deriver = createTrackDeriver(fixes);
  }

  /** Keeps the first fix of each second. */
  function insertFix({ timestampMs, lat, lon, altitudeM, speedMps }: LocationFix, arrivalMs: number) {
    const t = toEpochSec(timestampMs);
    const index = fixes.findLastIndex((fix) => fix.t <= t) + 1;
    if (index > 0 && fixes[index - 1].t === t) return;
    const pressureAltitudeM = getPressureAltitudeM(Math.min(timestampMs - header.clockOffsetMs, arrivalMs));
    const fix = quantizeFix({ t, lat, lon, gpsAltitudeM: altitudeM, pressureAltitudeM, speedMps });
    fixes.splice(index, 0, fix);
    writer.appendFix(fix);
    if (index < deriver.getReadCount()) deriver = createTrackDeriver(fixes);
  }

  if (getNowSec() - lastActiveSec > MAX_OUTAGE_SEC) {
    header = { ...header, outageStartSec: header.outageStartSec ?? lastActiveSec };
  }

  return {
    getHeader: () => header,
    flush: () => writer.flush(header, getNowSec()),
    resolveOutage,

    /** After Pause or Stop, only late fixes from before it are accepted. */
    addFixes(batch: readonly LocationFix[], arrivalMs: number): void {
      const isInterrupted = header.status === 'interrupted';
      const endSec = isInterrupted ? Infinity : (getLastInterval(header).endSec ?? Infinity);
      const sorted = batch
        .filter((fix) => Number.isFinite(fix.timestampMs + fix.lat + fix.lon) && toEpochSec(fix.timestampMs) <= endSec)
        .sort((a, b) => a.timestampMs - b.timestampMs);
      const newest = sorted.at(-1);
      if (newest && header.status === 'recording') {
        signal = { fix: newest, updatedAtMs: arrivalMs };
        const clockOffset = detectClockOffset(newest.timestampMs, arrivalMs, header.clockOffsetMs);
        if (clockOffset) applyClockOffset(clockOffset);
      }
      for (const fix of sorted) if (classifyFix(fix) !== 'poor') insertFix(fix, arrivalMs);
      if (isInterrupted) includeTravelAfterOutage();
    },

    suspend(status: 'paused' | 'stopped'): void {
      resolveOutage();
      header = closeInterval(header, status, getIntervalEndSec(getNowSec()));
    },

    resume(): void {
      resolveOutage();
      header = openInterval(header, getNowSec());
      signal = { fix: null, updatedAtMs: clock.now() };
    },

    setChoices(choices: RecordingChoices): void {
      header = mergeChoices(header, choices);
    },

    getProgress(): RecordingProgress {
      const nowSec = getNowSec();
      const liveTrack = deriver.updateTrack(header, nowSec + MAX_TIMESTAMP_LEAD_SEC);
      const totals = liveTrack.getTotals();
      const pointCount = liveTrack.getTrack()?.points.length ?? 0;
      const track = pointCount >= 2 ? liveTrack.getTrack() : null;
      const durationSec = track ? totals.movingSec : getTimerSec(header, nowSec);
      return { header, track, pointCount, totals, durationSec, gpsQuality: getGpsQuality(signal, clock.now()) };
    },
  };
}
