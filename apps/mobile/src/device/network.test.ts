import { expect, test, vi } from 'vitest';
import { createNetwork } from './network';

test('the reachability URL is our server', () => {
  const configure = vi.fn();
  createNetwork({ configure }, 'https://api.example.com');
  expect(configure.mock.calls[0][0].reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as online=%s', (isConnected, expectedOnline) => {
  const netInfo = { configure: vi.fn(), addEventListener: (onChange) => onChange({ isConnected }) };
  const listener = vi.fn();
  createNetwork(netInfo, 'https://api.example.com').watch(listener);
  expect(listener).toHaveBeenCalledWith(expectedOnline);
});
