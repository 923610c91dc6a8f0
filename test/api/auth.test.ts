import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { clientKey } from '@bikeskilog/server/http/rateLimit';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const createEmail = () => `${randomUUID()}@example.com`;
const postSession = (body) => server.anonymous.post('/auth/session', body);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const runQuery = async (statement, values = []) => (await server.context.pool.query(statement, values)).rows;

async function requestCode(email = createEmail()) {
  await postSession({ email });
  return { email, code: server.mailbox.codeFor(email) };
}

describe('sign-in codes', () => {
  test('a correct code creates the account with the requested units', async () => {
    const { email, code } = await requestCode();
    const reply = await postSession({ email, code, units: 'imperial' });
    expect(reply).toMatchObject({ status: 201, body: { user: { email, units: 'imperial' } } });
  });

  test('an address is normalized to the same account', async () => {
    const rider = await server.signUp();
    const { code } = await requestCode(rider.email);
    const reply = await postSession({ email: ` ${rider.email.toUpperCase()} `, code });
    expect(reply.body.user.id).toBe(rider.id);
  });

  test('10 concurrent redemptions of one code open one session', async () => {
    const credentials = await requestCode();
    const replies = await Promise.all(Array.from({ length: 10 }, () => postSession(credentials)));
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
  });

  test.each([
    [4, 201],
    [5, 401],
  ])('after %i wrong attempts the correct code gets %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCode();
    for (let attempt = 0; attempt < attemptCount; attempt++) await postSession({ email, code: getWrongCode(code) });
    expect((await postSession({ email, code })).status).toBe(expectedStatus);
  });

  test.each([
    ['9 minutes', 201],
    ['10 minutes', 401],
  ])('a code that is %s old gets %i', async (age, expectedStatus) => {
    const credentials = await requestCode();
    await runQuery('update sign_in_codes set expires_at = expires_at - $1::interval', [age]);
    expect((await postSession(credentials)).status).toBe(expectedStatus);
  });

  test('a code is valid only for its own address', async () => {
    const { code } = await requestCode();
    expect((await postSession({ email: createEmail(), code })).status).toBe(401);
  });

  test('known and unknown addresses get the same response', async () => {
    const known = await postSession({ email: (await server.signUp()).email });
    const unknown = await postSession({ email: createEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test('an address with a header line is rejected', async () => {
    const reply = await postSession({ email: 'rider@example.com\r\nBcc: other@example.com' });
    expect(reply).toMatchObject({ status: 400, body: { error: { fields: { email: expect.any(String) } } } });
  });

  test('codes and addresses are stored hashed', async () => {
    const { email, code } = await requestCode();
    expect(JSON.stringify(await runQuery('select * from sign_in_codes'))).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('a mailer failure returns 503', async () => {
    const failingServer = await startTestServer({ mailer: { send: () => Promise.reject(new Error('SMTP 421')) } });
    onTestFinished(() => failingServer.close());
    const reply = await failingServer.anonymous.post('/auth/session', { email: createEmail() });
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'mailFailed' } } });
  });
});

describe('rate limits', () => {
  test('the 11th code request for one address in an hour returns 429 with Retry-After', async () => {
    const email = createEmail();
    for (let count = 0; count < 10; count++) expect((await postSession({ email })).status).toBe(202);
    const reply = await postSession({ email });
    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(3000);
  });

  test('the client limit spans addresses and ignores X-Forwarded-For by default', async () => {
    const limitedServer = await startTestServer({ env: { SIGN_INS_PER_CLIENT_HOUR: '2' } });
    onTestFinished(() => limitedServer.close());
    const statuses = [];
    for (const forwardedFor of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      const headers = { 'X-Forwarded-For': forwardedFor };
      statuses.push(
        (await limitedServer.anonymous.call('POST', '/auth/session', { email: createEmail() }, headers)).status,
      );
    }
    expect(statuses).toEqual([202, 202, 429]);
  });

  test('IPv6 addresses in one /64 share a client key', () => {
    expect(clientKey({ ip: '2001:db8:0:1::5' })).toBe(clientKey({ ip: '2001:0db8::1:a:b:c:d' }));
    expect(clientKey({ ip: '2001:db8:0:1::5' })).not.toBe(clientKey({ ip: '2001:db8:0:2::5' }));
  });
});

describe('sessions', () => {
  const ageSession = (rider, age) =>
    runQuery('update sessions set expires_at = expires_at - $1::interval where user_id = $2', [age, rider.id]);

  test('tokens are stored hashed', async () => {
    const rider = await server.signUp();
    expect(JSON.stringify(await runQuery('select * from sessions'))).not.toContain(rider.session.token);
  });

  test('sign-out revokes only the presented token', async () => {
    const firstSession = await server.signUp();
    const secondSession = await server.signUp(firstSession.email);
    await firstSession.delete('/auth/session');
    expect((await firstSession.get('/me')).status).toBe(401);
    expect((await secondSession.get('/me')).status).toBe(200);
  });

  test('each use renews the 400-day lifetime', async () => {
    const rider = await server.signUp();
    await ageSession(rider, '399 days');
    await rider.get('/me');
    await ageSession(rider, '399 days');
    expect((await rider.get('/me')).status).toBe(200);
  });

  test('a session unused for 401 days has expired', async () => {
    const rider = await server.signUp();
    await ageSession(rider, '401 days');
    expect((await rider.get('/me')).status).toBe(401);
  });
});
