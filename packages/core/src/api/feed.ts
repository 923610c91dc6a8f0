import { z } from 'zod';
import { activityRecord } from './activity';
import { connectionRecord } from './connection';
import { gearRecord, partRecord } from './gear';
import { profileRecord } from './profile';
import { routeRecord } from './route';
import { serviceRecordRecord } from './serviceRecord';
import { shopEstimateRecord, shopLinkRecord } from './shop';
import { suspensionSetupRecord } from './suspension';
import { trailEffortRecord, trailRecord } from './trail';

/** Everything that a phone keeps a copy of. Records hold facts only; wear and bests are derived from them. */
export const RECORD_SCHEMAS = {
  profile: profileRecord,
  gear: gearRecord,
  parts: partRecord,
  activities: activityRecord,
  serviceRecords: serviceRecordRecord,
  suspensionSetups: suspensionSetupRecord,
  trails: trailRecord,
  trailEfforts: trailEffortRecord,
  routes: routeRecord,
  shopLinks: shopLinkRecord,
  estimates: shopEstimateRecord,
  connections: connectionRecord,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type RecordOf<C extends Collection> = z.infer<(typeof RECORD_SCHEMAS)[C]>;
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];
export const collectionField = z.enum(COLLECTIONS);

/** The collections whose records go when their gear is deleted. */
export const GEAR_COLLECTIONS = ['parts', 'serviceRecords', 'suspensionSetups', 'estimates', 'shopLinks'] as const;

/** A record's latest state, or null once it is deleted. */
export type Change = { [C in Collection]: { collection: C; id: string; record: RecordOf<C> | null } }[Collection];

export interface FeedPage {
  changes: Change[];
  /** The revision to ask from next time. */
  cursor: number;
  more: boolean;
}

const [firstChange, ...otherChanges] = COLLECTIONS.map((collection) =>
  z.object({ collection: z.literal(collection), id: z.string(), record: RECORD_SCHEMAS[collection].nullable() }),
);

export const feedPage = z.object({
  changes: z.array(z.discriminatedUnion('collection', [firstChange, ...otherChanges])),
  cursor: z.number(),
  more: z.boolean(),
}) as unknown as z.ZodType<FeedPage>;

export const feedQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });
