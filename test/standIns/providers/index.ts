import { startGarminStandIn } from './garmin';
import { startKarooStandIn } from './karoo';
import { startRideWithGpsStandIn } from './rwgps';
import { startStravaStandIn } from './strava';
import { startWahooStandIn } from './wahoo';

export type { StandInAccount } from './accounts';
export { createStandInActivity, type StandInActivity } from './activity';
export { deliverWebhook } from './baseServer';

/** Starts a loopback server for each provider's API. `providers` are the real clients, configured for those servers. */
export async function startProviderStandIns() {
  const standInsByName = {
    garmin: await startGarminStandIn(),
    wahoo: await startWahooStandIn(),
    karoo: await startKarooStandIn(),
    rwgps: await startRideWithGpsStandIn(),
    strava: await startStravaStandIn(),
  };
  const standIns = Object.values(standInsByName);
  return {
    ...standInsByName,
    providers: standIns.map((standIn) => standIn.provider),
    clearInterceptors: () => standIns.forEach((standIn) => standIn.clearInterceptors()),
    close: async () => standIns.forEach((standIn) => standIn.close()),
  };
}
export type ProviderStandIns = Awaited<ReturnType<typeof startProviderStandIns>>;
