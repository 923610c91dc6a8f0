import { expect, test } from 'vitest';
import { createLogger } from './log';

function captureLogLine(fields) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error(fields, 'request failed');
  return lines[0];
}

test('an error is logged with its code and without its message', () => {
  const cause = Object.assign(new Error('Key (email)=(rider@example.com) exists'), { code: '23505' });
  const line = captureLogLine({ err: new Error('Failed query\nparams: rider@example.com\n    at 46.2345', { cause }) });
  expect(JSON.parse(line).err).toMatchObject({ type: 'Error', cause: { code: '23505' } });
  expect(line).not.toMatch(/rider@example|46\.2345/);
});

test('sensitive fields are redacted', () => {
  const line = captureLogLine({ token: 'secret', point: { lat: 46.2345 } });
  expect(JSON.parse(line)).toMatchObject({ token: '[Redacted]', point: { lat: '[Redacted]' } });
});
