import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** The props that give a list pull-to-refresh. */
export function useRefresh() {
  const { run, busy } = useAction(useAccount().sync.now);
  return { refreshing: busy, onRefresh: run };
}
