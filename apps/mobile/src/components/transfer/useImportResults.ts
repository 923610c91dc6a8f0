import { useEffect, useReducer, useState } from 'react';
import { importResultsPage, type FileOutcome, type ImportResultsPage } from '@bikeskilog/core/api';
import type { ApiClient } from '../../api/client';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

const POLL_INTERVAL_MS = 700;
const RETRY_INTERVAL_MS = 5000;

function fetchResults(api: ApiClient, outcome: FileOutcome | null, cursor?: number): Promise<ImportResultsPage> {
  const query = new URLSearchParams();
  if (outcome) query.set('outcome', outcome);
  if (cursor) query.set('cursor', String(cursor));
  return api.json(importResultsPage, 'GET', `/imports?${query}`);
}

/** Loads the import results that match `outcomeFilter`, and polls while files are pending. */
export function useImportResults(outcomeFilter: FileOutcome | null) {
  const { api, sync } = useAccount();
  const [results, setResults] = useState<ImportResultsPage | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [reloadCount, reloadResults] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isStale = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function loadFirstPage() {
      const page = await fetchResults(api, outcomeFilter).catch(() => null);
      if (isStale) return;
      setHasLoadFailed(page === null);
      if (page) setResults(page);
      if (!page) timer = setTimeout(reloadResults, RETRY_INTERVAL_MS);
      else if (page.counts.pending) timer = setTimeout(reloadResults, POLL_INTERVAL_MS);
      else sync.soon();
    }

    void loadFirstPage();
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [api, sync, outcomeFilter, reloadCount]);

  const nextPage = useAction(async () => {
    if (!results?.nextCursor) return;
    const page = await fetchResults(api, outcomeFilter, results.nextCursor);
    setResults((current) => (current === results ? { ...page, files: [...results.files, ...page.files] } : current));
  });

  return { results, hasLoadFailed, reloadResults, loadNextPage: nextPage.run };
}
