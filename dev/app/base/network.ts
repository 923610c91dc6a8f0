import type { Network } from '@bikeskilog/mobile/src/lib/services/base';
import { remembered } from '../standIns';

export const airplaneMode = remembered('airplaneMode', false);

export const devNetwork: Network = {
  fetch: (url, init) =>
    airplaneMode.get() ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init),

  watch(listener) {
    const tell = () => listener(navigator.onLine && !airplaneMode.get());
    const events = new AbortController();
    for (const event of ['online', 'offline']) window.addEventListener(event, tell, { signal: events.signal });
    events.signal.onabort = airplaneMode.subscribe(tell);
    tell();
    return () => events.abort();
  },
};
