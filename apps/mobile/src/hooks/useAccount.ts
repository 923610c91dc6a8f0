import { createContext, use, useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Collection, Profile, RecordOf } from '@bikeskilog/core/api';
import { createFormatter, formatDay } from '@bikeskilog/core/format';
import type { Account } from '../store/account';
import { selectAll, selectRecord } from '../store/selectors';
import type { AppState } from '../store/store';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, on any screen under `app/(account)`. */
export const useAccount = (): Account => use(AccountContext)!;

export const useAppSelector = useSelector.withTypes<AppState>();

export const useRecords = <C extends Collection>(collection: C): readonly RecordOf<C>[] =>
  useAppSelector((state) => selectAll[collection](state));

export const useRecord = <C extends Collection>(collection: C, id: string | null | undefined) =>
  useAppSelector((state) => selectRecord(state, collection, id));

export function useProfile(): Profile {
  const { user } = useAccount();
  return useRecord('profile', user.id) ?? user;
}

/** Distances, heights and speeds in the rider's units, and days as seen from today. */
export function useFormat() {
  const { clock } = useAccount();
  const { units } = useProfile();
  return useMemo(
    () => ({
      ...createFormatter(units),
      day: (day: string, length: Parameters<typeof formatDay>[1] = 'medium') => formatDay(day, length, clock.now()),
    }),
    [units, clock],
  );
}
