import { createContext, use } from 'react';
import type { AppServices } from '../lib/services';

export const ServicesContext = createContext<AppServices | null>(null);

/** What the entry point handed in. */
export const useServices = (): AppServices => use(ServicesContext)!;
