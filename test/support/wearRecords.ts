import { randomUUID } from 'node:crypto';
import { completeTotals, type Activity, type Gear, type ServiceRecord } from '@bikeskilog/core/api';

/** A full-suspension bike unless `fields` says otherwise. */
export function buildGear(fields: Partial<Gear> = {}): Gear {
  const { type = 'bike' } = fields;
  return {
    id: randomUUID(),
    type,
    name: 'Enduro',
    brand: '',
    model: '',
    year: null,
    suspension: type === 'bike' ? 'full' : null,
    retired: false,
    startingHours: 0,
    createdAt: '2024-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** A one-hour ride unless `fields` says otherwise. */
export const buildActivity = (fields: Partial<Activity> = {}): Activity => ({
  id: randomUUID(),
  gearId: null,
  notMyGear: false,
  sport: 'ride',
  setting: 'outdoor',
  source: 'recorded',
  externalId: null,
  deviceName: null,
  utcOffsetMin: 0,
  conditions: null,
  confirmed: true,
  trackRef: null,
  thumbnail: null,
  flips: [],
  trim: null,
  duplicateOf: null,
  inReview: false,
  mergedIds: [],
  ...fields,
  ...completeTotals({ startAt: '2024-06-01T09:00:00.000Z', movingSec: 3600, ...fields }),
});

/** The body of `POST /service-records` for the standard parts of these `kinds`. */
export const buildServiceInput = (gearId: string, kinds: readonly string[], servicedAt: string) => ({
  gearId,
  partIds: kinds.map((kind) => `${gearId}.${kind}`),
  date: servicedAt.slice(0, 10),
  servicedAt,
});

export const buildService = (gearId: string, kinds: readonly string[], servicedAt: string): ServiceRecord => ({
  ...buildServiceInput(gearId, kinds, servicedAt),
  id: randomUUID(),
  note: '',
  photoUrl: null,
  source: 'user',
  kind: 'service',
  shopName: null,
});
