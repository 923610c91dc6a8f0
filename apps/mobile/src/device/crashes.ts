import type Bugsnag from '@bugsnag/expo';
import type { CrashReporter } from '../lib/services/base';

export function createCrashReporter(bugsnag: Pick<typeof Bugsnag, 'start'>, apiKey: string | undefined): CrashReporter {
  const client = apiKey ? bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: ['state'] }) : null;
  return {
    report: (error, where) =>
      client?.notify(error as Error, (event) => {
        event.context = where;
      }),
  };
}
