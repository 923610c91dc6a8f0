import { afterAll, describe, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../support/database';
import { httpClient } from '../support/rider';
import { spawnServerProcess, startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtp';
import { trackOfLegs } from '../support/tracks';

const TRACK = trackOfLegs('2026-06-01T08:00:00Z', [{ sec: 60, speedMps: 5 }], { lat: 46.2345, lon: 7.3456, ele: 900 });

const database = await createThrowawayDatabase();
const smtp = await startSmtpServer();
const server = await startServerProcess(database.url, smtp);
afterAll(async () => {
  await server.stop();
  await smtp.close();
  await database.drop();
});

test('the health check needs no token', async () => {
  expect((await httpClient(server.url).get('/health')).body).toEqual({ status: 'ok' });
});

test('a code received over SMTP opens a session', async () => {
  const rider = await server.signUp('smtp@example.com');
  expect((await rider.get('/me')).body.email).toBe('smtp@example.com');
  expect(smtp.messages.at(-1).source).toContain('From: Bike Ski Log <codes@example.com>');
});

test('invalid settings are all named, without their values', async () => {
  const { exitCode, getOutput } = spawnServerProcess({
    DATABASE_URL: 'mysql://user:hunter2@localhost/db',
    SECRET_KEY: 'hunter2',
  });
  expect(await exitCode).toBe(1);
  expect(getOutput().match(/(?<=^ {2})\w+(?=:)/gm)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
  expect(getOutput()).not.toContain('hunter2');
});

describe('a process that has served requests', () => {
  async function runSession(email) {
    const serverProcess = await startServerProcess(database.url, smtp, { LOG_LEVEL: 'debug' });
    const rider = await serverProcess.signUp(email);
    await rider.addActivity({}, TRACK);
    await rider.get('/tiles/14/8526/5813');
    await rider.get('/unknown/14/8526/5813?lat=46.2345');
    return { rider, exitCode: await serverProcess.stop('SIGTERM'), output: serverProcess.getOutput() };
  }

  test('exits with code 0 on SIGTERM', async () => {
    const { exitCode, output } = await runSession('shutdown@example.com');
    expect([exitCode, JSON.parse(output.trim().split('\n').at(-1)).msg]).toEqual([0, 'stopped']);
  });

  test('has logged no token, code, e-mail address, coordinate or tile address', async () => {
    const { rider, output } = await runSession('private@example.com');
    expect(output).toContain('"route":"/activities"');
    for (const secret of [
      rider.session.token,
      `"${smtp.getSignInCode(rider.email)}`,
      rider.email,
      '46.23',
      '7.34',
      '8526/5813',
    ]) {
      expect(output).not.toContain(secret);
    }
  });
});
