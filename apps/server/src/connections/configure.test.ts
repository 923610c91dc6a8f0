import { expect, test } from 'vitest';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { createConfiguredProviders } from './configure';

const createSettings = (prefix) => ({
  [`${prefix}_CLIENT_ID`]: 'id',
  [`${prefix}_CLIENT_SECRET`]: 'secret',
  [`${prefix}_WEBHOOK_SECRET`]: 'w'.repeat(32),
});

test('blank settings configure no provider', () => {
  expect(createConfiguredProviders({ GARMIN_CLIENT_ID: '' })).toEqual([]);
});

test.each(CLOUD_PROVIDERS)('three settings configure %s', (name) => {
  expect(createConfiguredProviders(createSettings(name.toUpperCase()))).toMatchObject([{ name }]);
});

test('a partial set names the missing setting', () => {
  const env = { ...createSettings('KAROO'), KAROO_CLIENT_SECRET: '' };
  expect(() => createConfiguredProviders(env)).toThrow('KAROO_CLIENT_SECRET: required when KAROO_CLIENT_ID is set');
});

test.each([
  ['GARMIN_WEBHOOK_SECRET', 'short'],
  ['GARMIN_BACKFILL', 'perhaps'],
  ['STRAVA_API_URL', 'http://api.example'],
  ['WAHOO_DOWNLOAD_ORIGINS', 'https://cdn.example, cdn'],
])('%s=%s is refused', (name, value) => {
  const env = { ...createSettings(name.split('_')[0]), [name]: value };
  expect(() => createConfiguredProviders(env)).toThrow(name);
});
