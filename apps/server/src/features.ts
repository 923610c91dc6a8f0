import type { Context, Feature } from './context';
import { accountFeature } from './account/feature';
import { createActivitiesFeature } from './activities/feature';
import { createAppleHealthFeature } from './appleHealth/feature';
import { authFeature } from './auth/feature';
import { createConnectionsFeature } from './connections/feature';
import { createExportsFeature } from './exports/feature';
import { gearFeature } from './gear/feature';
import { createImportsFeature } from './imports/feature';
import { createMediaFeature } from './media/feature';
import { createRoutesFeature } from './routes/feature';
import { serviceRecordsFeature } from './serviceRecords/feature';
import { createShopsFeature } from './shops/feature';
import { createSuspensionFeature } from './suspension/feature';
import { createTilesFeature } from './tiles/feature';
import { createTrailsFeature } from './trails/feature';
import { createWebFeature } from './web/feature';

export const FEATURES: ((context: Context) => Feature)[] = [
  accountFeature,
  createActivitiesFeature,
  authFeature,
  // /connections/health must be matched before /connections/:provider.
  createAppleHealthFeature,
  createConnectionsFeature,
  createExportsFeature,
  gearFeature,
  createImportsFeature,
  createMediaFeature,
  createRoutesFeature,
  serviceRecordsFeature,
  createShopsFeature,
  createSuspensionFeature,
  createTilesFeature,
  createTrailsFeature,
  createWebFeature,
];
