import type { SuspensionSetup } from '@bikeskilog/core/api';
import { useRecords } from '../../hooks/useAccount';

/** The setups of `gearId`, newest first. The first one is current. */
export function useSetups(gearId: string): SuspensionSetup[] {
  return useRecords('suspensionSetups')
    .filter((setup) => setup.gearId === gearId)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
}
