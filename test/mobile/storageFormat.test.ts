import { strToU8 } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { readJournal } from '@bikeskilog/mobile/src/lib/recording/journal';
import { createSession } from '@bikeskilog/mobile/src/store/session';
import { selectWear } from '@bikeskilog/mobile/src/store/wearSelectors';
import { createPhone } from '../support/phone';
import storageVersion1 from './storageVersion1.json';

/** Starts an offline phone on storageVersion1.json. That fixture is released data: migrate it, never edit it. */
async function openVersion1Account() {
  const { services, stored, online } = createPhone('');
  online.set(false);
  await services.secureStorage.setItem('session', JSON.stringify(storageVersion1.session));
  for (const [key, value] of Object.entries(storageVersion1.values)) stored.values.set(key, JSON.stringify(value));
  for (const [name, value] of Object.entries(storageVersion1.files))
    stored.files.set(name, strToU8(JSON.stringify(value)));
  const session = createSession(services);
  await session.restore();
  const { account } = session.state.get();
  onTestFinished(() => account.close());
  return account;
}

test('version 1 records and a queued edit give the same wear', async () => {
  const { store } = await openVersion1Account();
  expect(selectWear(store.getState()).get('bike').parts).toMatchObject([{ wearHours: 1.6 }]);
});

test('a version 1 recording journal gives the same fixes', async () => {
  const { header, fixes } = await readJournal(await openVersion1Account(), () => expect.unreachable());
  expect(header).toMatchObject({ status: 'paused', gearId: 'bike' });
  expect(fixes).toEqual([
    { t: 1_780_000_000, lat: 46.2, lon: 7.3, gpsAltitudeM: 1000, pressureAltitudeM: null, speedMps: 5 },
    { t: 1_780_000_001, lat: 46.200045, lon: 7.3, gpsAltitudeM: 1000.2, pressureAltitudeM: 990, speedMps: 4.9 },
  ]);
});
