import Client from '@bugsnag/core/client';
import jsonPayload from '@bugsnag/core/lib/json-payload';
import { describe, expect, test, vi } from 'vitest';
import { createCrashReporter } from './crashes';

const TOKEN = 'qX3v-Zk8_bT1mNw5RjYcLh0GdPs7UaEoIf2KyVx9BnM';

/** Bugsnag's own client, with the serialized reports collected in place of its network delivery. */
function startReporter() {
  const payloads = [];
  const reporter = createCrashReporter(
    {
      start(options) {
        const client = new Client({ ...options, logger: null });
        client._setDelivery(() => ({
          sendEvent: (payload) => payloads.push(jsonPayload.event(payload, options.redactedKeys)),
        }));
        client.addOnError((event) => void (event.device.id = 'persistent-device-id'), true);
        client.setUser('persistent-device-id');
        return client;
      },
    },
    '0123456789abcdef0123456789abcdef',
  );
  return { reporter, payloads };
}

test('Bugsnag is not started without a key', () => {
  const start = vi.fn();
  createCrashReporter({ start }, undefined).report(new Error('Failed'), 'sync');
  expect(start).not.toHaveBeenCalled();
});

test('a keystore failure in Bugsnag’s start is not rethrown', () => {
  function start() {
    throw new Error('Could not decrypt the value for key bugsnag-anonymous-id');
  }
  expect(() => createCrashReporter({ start }, 'key').report(new Error('Failed'), 'sync')).not.toThrow();
});

test('a failed sync keeps its message, context and stack', () => {
  const { reporter, payloads } = startReporter();
  reporter.report(new Error('POST activities was refused: 422 invalid'), 'sync');
  const [event] = JSON.parse(payloads[0]).events;
  expect(event).toMatchObject({
    context: 'sync',
    exceptions: [{ message: 'POST activities was refused: 422 invalid' }],
  });
  expect(event.exceptions[0].stacktrace[0].file).toContain('crashes.test.ts');
});

test('a report has no device id', () => {
  const { reporter, payloads } = startReporter();
  reporter.report(new Error('Failed'), 'sync');
  expect(payloads[0]).not.toContain('persistent-device-id');
});

describe.each([
  { kind: 'coordinate', text: 'Invalid point {"lat":46.204391,"lon":-7.359812}', secret: /204391|359812/ },
  { kind: 'bearer token', text: `Invalid header: Bearer ${TOKEN}`, secret: /qX3v/ },
  { kind: 'bare token', text: `Could not store {"token":"${TOKEN}"}`, secret: /qX3v/ },
  { kind: 'e-mail address', text: 'No account for <jo.rider@example.com>', secret: /jo\.rider|example/ },
  { kind: 'tile URL', text: 'Could not fetch https://api.example.com/tiles/14/8529/5824.mvt', secret: /8529|example/ },
  { kind: 'tile address', text: 'Tile 9/266/181 is damaged', secret: /266\/181/ },
  { kind: 'labelled tile address', text: 'Tile z=14 x=8529 y=5824 is damaged', secret: /8529|5824/ },
])('a $kind is not reported', ({ text, secret }) => {
  test.each([
    ['a message', () => new Error(text)],
    ['the second line of a message', () => new Error(`Failed\n${text}`)],
    ['a cause', () => new Error('Failed', { cause: new Error(text) })],
    ['a cause that is not an Error', () => new Error('Failed', { cause: { detail: text } })],
    ['a thrown string', () => text],
    ['a thrown object', () => ({ detail: text })],
  ])('from %s', (_, createError) => {
    const { reporter, payloads } = startReporter();
    reporter.report(createError(), 'sync');
    reporter.report(new Error('A later error, which carries the breadcrumbs'), 'sync');
    expect(payloads).toHaveLength(2);
    expect(payloads.join()).not.toMatch(secret);
  });
});
