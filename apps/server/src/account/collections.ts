import { activities } from '../activities/tables';
import { connections } from '../connections/tables';
import { gear, parts } from '../gear/tables';
import { routes } from '../routes/tables';
import { serviceRecords } from '../serviceRecords/tables';
import { estimates, shopLinks } from '../shops/tables';
import { suspensionSetups } from '../suspension/tables';
import { trailEfforts, trails } from '../trails/tables';

/** The table behind each collection in the change feed, the profile aside. */
export const TABLES = {
  gear,
  parts,
  activities,
  serviceRecords,
  suspensionSetups,
  trails,
  trailEfforts,
  routes,
  shopLinks,
  estimates,
  connections,
};

export type Synced = keyof typeof TABLES;
export type Row<C extends Synced> = (typeof TABLES)[C]['$inferSelect'];
export type NewRow<C extends Synced> = Omit<(typeof TABLES)[C]['$inferInsert'], 'userId'>;
