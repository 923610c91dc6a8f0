export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** A value outside React and Redux that screens follow with `useObservable`. */
export function observable<T>(value: T): Observable<T> & { set(next: T): void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
