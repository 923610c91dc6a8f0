import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startStandInServer } from '../../test/support/standInServer';
import { DEMO_RIDER } from '../logins';
import { seedDemo } from '.';

let server;
let rider;
let activities;

beforeAll(async () => {
  server = await startStandInServer({});
  await seedDemo(server);
  rider = await server.signUp(DEMO_RIDER);
  activities = await rider.must('GET', '/activities?limit=200');
}, 180_000);
afterAll(() => server.close());

test('one part is due and two are soon', async () => {
  const gear = await rider.must('GET', '/gear');
  const warnings = gear.flatMap(({ name, parts }) =>
    parts.filter(({ status }) => status !== 'ok').map(({ kind, status }) => `${name} ${kind} ${status}`),
  );
  expect(warnings.sort()).toEqual(['All-mountain 98 wax soon', 'Enduro brakePads due', 'Enduro chain soon']);
});

test('the season has pedaled rides, lifted rides, a shuttle day and lifted snow days', () => {
  const kinds = new Set(activities.map(({ sport, uplift }) => `${sport} ${uplift}`));
  expect(kinds).toEqual(new Set(['ride null', 'ride lift', 'ride shuttle', 'ski lift']));
});

test('one snow day is unconfirmed', () => {
  expect(activities.filter(({ confirmed }) => !confirmed)).toMatchObject([{ sport: 'ski' }]);
});

test('each of the five named trails has a personal best', async () => {
  const efforts = await rider.must('GET', '/trail-efforts');
  expect(efforts.filter(({ isPB }) => isPB)).toHaveLength(5);
});

test('the latest ride sets a personal best', async () => {
  const efforts = await rider.must('GET', '/trail-efforts');
  expect(efforts).toContainEqual(expect.objectContaining({ activityId: activities[0].id, isPB: true }));
});

test.each(['/suspension', '/routes'])('%s lists three records', async (path) => {
  expect(await rider.must('GET', path)).toHaveLength(3);
});

test('the approved estimate predates the work that it led to', async () => {
  const approved = (await rider.must('GET', '/estimates')).find(({ state }) => state === 'approved');
  const records = await rider.must('GET', '/service-records');
  const work = records.find(({ source, kind }) => source === 'shop' && kind === 'service');
  expect(Date.parse(approved.createdAt)).toBeLessThan(Date.parse(work.servicedAt));
});

test('an interrupted run leaves no partial demo account', async () => {
  const otherServer = await startStandInServer({});
  onTestFinished(() => otherServer.close());
  const signUp = async (email) => ({
    ...(await otherServer.signUp(email)),
    addActivity: () => Promise.reject(new Error('Interrupted')),
  });
  await expect(seedDemo({ ...otherServer, signUp })).rejects.toThrow('Interrupted');
  expect(await (await otherServer.signUp(DEMO_RIDER)).must('GET', '/gear')).toEqual([]);
});

test('seeding again changes nothing', async () => {
  const gear = await rider.must('GET', '/gear');
  await seedDemo(server);
  expect(await rider.must('GET', '/gear')).toEqual(gear);
});
