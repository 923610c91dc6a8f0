import type { GearReply } from '@bikeskilog/core/api';
import type { TrackPoint } from '@bikeskilog/core/track';
import type { Rider } from '../../test/support/rider';
import type { StandInServer } from '../../test/support/standInServer';

export interface DemoFixture {
  rider: Rider;
  /** The demo rider's full-suspension bike. */
  bike: GearReply;
  /** Named lines on the demo mountain. */
  lines: { name: string; points: Pick<TrackPoint, 'lat' | 'lon' | 'ele'>[] }[];
}

// SLOT
export async function seedShopAndRoutes(_server: StandInServer, _scene: DemoFixture): Promise<void> {}
