// A reference model of wear for property tests. It shares no code or constants with the product, and uses a different
// method: it steps through the days in order with a running counter.

interface ModelGear {
  name: string;
  type: 'bike' | 'skis' | 'snowboard';
  suspension: 'rigid' | 'hardtail' | 'full' | null;
  /** An integer. */
  startingHours: number;
}

export interface ModelActivity {
  id: string;
  gearName: string;
  sport: string;
  dayIndex: number;
  startAt: string;
  movingSec: number;
  upliftSec: number;
  conditions: string | null;
  confirmed: boolean;
  hasTrack: boolean;
}

export interface WearModel {
  gear: ModelGear[];
  activities: ModelActivity[];
  /** A service has the same instant as the start of an activity with the same `dayIndex`. */
  services: { id: string; gearName: string; kinds: string[]; dayIndex: number }[];
}

const RIGID_INTERVALS = { chain: 60, cassette: 200, brakePads: 40, tires: 100 };
const INTERVAL_HOURS = {
  rigid: RIGID_INTERVALS,
  hardtail: { ...RIGID_INTERVALS, forkLowerService: 50 },
  full: { ...RIGID_INTERVALS, forkLowerService: 50, shockAirCan: 50 },
  snow: { wax: 12, edges: 20 },
};
const WEAR_MS_PER_SECOND: Record<string, number> = { hero: 900, wet: 1300, mud: 1600, powder: 700, ice: 1500 };
const HOUR_MS = 3_600_000;

function computeAddedMs(kind: string, { movingSec, upliftSec, conditions, confirmed }: ModelActivity): number {
  if (!confirmed) return 0;
  if (kind === 'wax') return movingSec * 1000;
  const seconds = kind === 'chain' || kind === 'cassette' ? movingSec - upliftSec : movingSec;
  return seconds * (WEAR_MS_PER_SECOND[conditions ?? ''] ?? 1000);
}

function simulatePart({ activities, services }: WearModel, gear: ModelGear, kind: string, intervalHours: number) {
  // The sort is stable, so a service precedes the activity of the same day.
  const events = [...services, ...activities]
    .filter(({ gearName }) => gearName === gear.name)
    .sort((a, b) => a.dayIndex - b.dayIndex);
  let wearMs = gear.startingHours * HOUR_MS;
  for (const event of events) {
    if ('movingSec' in event) wearMs += computeAddedMs(kind, event);
    else if (event.kinds.includes(kind)) wearMs = 0;
  }
  const intervalMs = intervalHours * HOUR_MS;
  const status = wearMs >= intervalMs ? 'due' : wearMs * 5 >= intervalMs * 4 ? 'soon' : 'ok';
  return { wearHours: wearMs / HOUR_MS, status };
}

/** The expected wear, keyed by gear name and part kind, such as "Enduro chain". */
export const simulateWear = (model: WearModel) =>
  Object.fromEntries(
    model.gear.flatMap((gear) =>
      Object.entries(INTERVAL_HOURS[gear.suspension ?? 'snow']).map(
        ([kind, intervalHours]) => [`${gear.name} ${kind}`, simulatePart(model, gear, kind, intervalHours)] as const,
      ),
    ),
  );
