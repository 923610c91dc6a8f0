import type { ReactNode } from 'react';
import { observable } from '@bikeskilog/mobile/src/lib/observable';

/** One area's stand-ins. */
export interface StandIns<Services> {
  services: Services;
  /** Joins `window.dev`, where browser tests reach it. */
  controls?: object;
  /** Shown in the dev controls beside the app. */
  panel?: ReactNode;
}

/** A stand-in's setting, which outlives a reload as the phone's own would. */
export function remembered<T>(name: string, initial: T) {
  const key = `dev/${name}`;
  const setting = observable(JSON.parse(localStorage.getItem(key) ?? JSON.stringify(initial)) as T);
  setting.subscribe(() => localStorage.setItem(key, JSON.stringify(setting.get())));
  return setting;
}
