import type { ActivityProvider, ProviderSession } from '@bikeskilog/providers';
import type { Context } from '../../context';
import type { AuthorizedSync } from '../lookup';

/** What the steps of one sync job share. `sync` is the row as it was when the job started. */
export interface SyncRun {
  context: Context;
  provider: ActivityProvider;
  session: ProviderSession;
  sync: AuthorizedSync;
}
