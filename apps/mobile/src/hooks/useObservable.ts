import { useSyncExternalStore } from 'react';
import type { Observable } from '../lib/observable';

export const useObservable = <T>({ subscribe, get }: Observable<T>): T => useSyncExternalStore(subscribe, get);
