import { listWorsenedParts, type GearPartWear } from '@bikeskilog/core/wear';
import type { AppStore } from '../../store/store';
import { selectPartsNeedingService } from '../../store/wearSelectors';
import { formatPartList } from './partList';

/** "Now due: Brake pads on Enduro. Now soon: Chain on Enduro." */
export function formatStatusChanges(parts: readonly GearPartWear[]): string {
  return (['due', 'soon'] as const)
    .flatMap((status) => {
      const matching = parts.filter((wear) => wear.status === status);
      return matching.length > 0 ? `Now ${status}: ${formatPartList(matching)}.` : [];
    })
    .join(' ');
}

/**
 * Calls `listener` with the parts that a store update made soon or due, worst first. The account's first download is
 * the baseline and not a change. Returns an unsubscriber.
 */
export function watchStatusChanges(store: AppStore, listener: (parts: GearPartWear[]) => void): () => void {
  const readParts = () => (store.getState().records.complete ? selectPartsNeedingService(store.getState()) : null);
  let previous = readParts();
  return store.subscribe(() => {
    const current = readParts();
    const worsened = previous && current ? listWorsenedParts(previous, current) : [];
    previous = current;
    if (worsened.length > 0) listener(worsened);
  });
}
