import { expect, test as baseTest } from 'vitest';
import type { Activity, CloudProviderName } from '@bikeskilog/core/api';
import {
  startProviderStandIns,
  type ProviderStandIns,
  type StandInAccount,
  type StandInActivity,
} from '../../standIns/providers';
import { connectAccount } from '../../support/connections';
import type { Rider } from '../../support/rider';
import { startTestServer, type TestServer } from '../../support/server';

interface Fixtures {
  standIns: ProviderStandIns;
  server: TestServer;
  rider: Rider;
  /** Connects `rider` to a new stand-in account and waits for the first sync. */
  connectProvider(name: CloudProviderName, activities?: StandInActivity[]): Promise<StandInAccount>;
}

export const test = baseTest.extend<Fixtures>({
  standIns: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const standIns = await startProviderStandIns();
      await provide(standIns);
      await standIns.close();
    },
    { scope: 'file' },
  ],

  server: [
    async ({ standIns }, provide) => {
      const server = await startTestServer({ providers: standIns.providers });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],

  rider: async ({ server, standIns }, provide) => {
    await provide(await server.signUp());
    standIns.clearInterceptors();
  },

  connectProvider: async ({ rider, standIns }, provide) => {
    await provide(async (name, activities = []) => {
      const account = standIns[name].createAccount(activities);
      await connectAccount(rider, name, account);
      return account;
    });
  },
});

export const listActivities = (rider: Rider) => rider.must<Activity[]>('GET', '/activities?limit=200');

/** Waits until no job is running or ready to run. */
export async function waitForIdleJobs({ context }: TestServer): Promise<void> {
  const query = 'select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now())';
  await expect.poll(async () => (await context.pool.query(query)).rowCount).toBe(0);
}
