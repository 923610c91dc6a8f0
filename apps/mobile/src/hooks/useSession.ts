import { createContext, use } from 'react';
import type { Session } from '../store/session';

export const SessionContext = createContext<Session | null>(null);

export const useSession = (): Session => use(SessionContext)!;
