import type { Context, Feature } from './context';
import { accountFeature } from './account/feature';
import { activitiesFeature } from './activities/feature';
import { authFeature } from './auth/feature';
import { connectionsFeature } from './connections/feature';
import { exportsFeature } from './exports/feature';
import { gearFeature } from './gear/feature';
import { importsFeature } from './imports/feature';
import { mediaFeature } from './media/feature';
import { routesFeature } from './routes/feature';
import { serviceRecordsFeature } from './serviceRecords/feature';
import { shopsFeature } from './shops/feature';
import { suspensionFeature } from './suspension/feature';
import { tilesFeature } from './tiles/feature';
import { trailsFeature } from './trails/feature';
import { webFeature } from './web/feature';

export const FEATURES: ((context: Context) => Feature)[] = [
  accountFeature,
  activitiesFeature,
  authFeature,
  connectionsFeature,
  exportsFeature,
  gearFeature,
  importsFeature,
  mediaFeature,
  routesFeature,
  serviceRecordsFeature,
  shopsFeature,
  suspensionFeature,
  tilesFeature,
  trailsFeature,
  webFeature,
];
