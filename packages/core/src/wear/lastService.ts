import type { Activity, Gear, Part, ServiceRecord } from '../api';
import { resolveServiceInstant } from './serviceInstant';
import { computeGearWear, findLastService, type GearWear } from './wear';

/** One item's own records, in any order. */
export interface GearRecords {
  parts: Part[];
  activities: Activity[];
  services: ServiceRecord[];
}

/** The answer to "when was this part last serviced?". `unknown` excludes history from before the gear was tracked. */
export type LastServiceAnswer = { kind: 'unchanged' } | { kind: 'unknown' } | { kind: 'date'; date: string };

/** By part id. */
export type LastServiceAnswers = Partial<Record<string, LastServiceAnswer>>;

export interface LastServicePlan {
  /** The answer of every part, including defaults. */
  answers: Record<string, LastServiceAnswer>;
  /** The parts on which all of the imported history would count, because they have no service and no `fittedAt`. */
  undatedPartIds: string[];
  /** Each part as it is stored, with its planned `fittedAt`. */
  fittings: { part: Part; fittedAt: string | null }[];
  services: Pick<ServiceRecord, 'partIds' | 'date' | 'servicedAt'>[];
  /** The wear once the plan is applied. */
  wear: GearWear;
}

interface LastServiceInput {
  gear: Gear;
  records: GearRecords;
  /** History that is about to be assigned to the gear. */
  imported: readonly Activity[];
  answers: LastServiceAnswers;
  nowMs: number;
}

/**
 * The earlier of `gear.createdAt` and the first of `existing` that follows the `imported` history. Counting from it
 * keeps recent wear and excludes the history, even when one old activity was already on the gear.
 */
function findTrackingStart(gear: Gear, existing: readonly Activity[], imported: readonly Activity[]): string {
  const listEarlierStarts = (activities: readonly Activity[]) =>
    activities
      .map(({ startAt }) => startAt)
      .filter((startAt) => startAt < gear.createdAt)
      .sort();
  const historyEndAt = listEarlierStarts(imported).at(-1) ?? '';
  return listEarlierStarts(existing).find((startAt) => startAt > historyEndAt) ?? gear.createdAt;
}

/** Converts answers to back-dated services and fitting dates. An undated part without an answer is `unknown`. */
export function planLastServices({ gear, records, imported, answers, nowMs }: LastServiceInput): LastServicePlan {
  const activities = [...records.activities, ...imported];
  const isUndated = (part: Part) => imported.length > 0 && !part.fittedAt && !findLastService(part, records.services);
  const getAnswer = (part: Part): LastServiceAnswer =>
    answers[part.id] ?? { kind: isUndated(part) ? 'unknown' : 'unchanged' };

  const servicesByDate = new Map<string, LastServicePlan['services'][number]>();
  for (const part of records.parts) {
    const answer = getAnswer(part);
    if (answer.kind !== 'date') continue;
    const { date } = answer;
    const service = servicesByDate.get(date) ?? {
      date,
      servicedAt: resolveServiceInstant({ date, order: 'after', nowMs, activities }),
      partIds: [],
    };
    servicesByDate.set(date, { ...service, partIds: [...service.partIds, part.id] });
  }
  const services = [...servicesByDate.values()];

  function planFittedAt(part: Part): string | null {
    if (getAnswer(part).kind === 'unknown') return findTrackingStart(gear, records.activities, imported);
    // A service before the fitting date shows that the part was already fitted then.
    const service = services.find(({ partIds }) => partIds.includes(part.id));
    return service && part.fittedAt && service.servicedAt < part.fittedAt ? service.servicedAt : part.fittedAt;
  }
  const fittings = records.parts.map((part) => ({ part, fittedAt: planFittedAt(part) }));

  const plannedParts = fittings.map(({ part, fittedAt }) => ({ ...part, fittedAt }));
  const plannedServices = services.map((service) => ({ ...service, kind: 'service' as const }));
  return {
    answers: Object.fromEntries(records.parts.map((part) => [part.id, getAnswer(part)])),
    undatedPartIds: records.parts.filter(isUndated).map((part) => part.id),
    fittings,
    services,
    wear: computeGearWear(gear, plannedParts, activities, [...records.services, ...plannedServices]),
  };
}
