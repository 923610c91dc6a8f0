import { observable, type Observable } from '../observable';

/** An observable whose value is computed at the first read after `invalidate`, so that it costs nothing while unread. */
export function createLazyObservable<T>(computeValue: () => T): Observable<T> & { invalidate(): void } {
  const cache = observable<{ result?: { value: T } }>({});
  return {
    subscribe: cache.subscribe,
    invalidate: () => cache.set({}),
    get() {
      const entry = cache.get();
      entry.result ??= { value: computeValue() };
      return entry.result.value;
    },
  };
}
