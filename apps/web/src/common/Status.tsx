import type { PropsWithChildren } from 'react';
import { toApiError } from '../shell/api';
import { Button } from './Button';

export function Chip({ label, tone }: { label: string; tone: 'ok' | 'soon' | 'due' | 'secondary' }) {
  return <span className={`chip tone-${tone}`}>{label}</span>;
}

export function EmptyState({ title, message, children }: PropsWithChildren<{ title: string; message: string }>) {
  return (
    <div className="empty-state stack">
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </div>
  );
}

/** Shows a message or a failed request. Renders nothing without `error`. */
export function ErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <p role="alert" className="notice tone-due">
      {typeof error === 'string' ? error : toApiError(error).message}
    </p>
  );
}

/** Replaces the content of a query that has no data: a skeleton while it loads, or its error with a retry button. */
export function QueryFallback({ query }: { query: { error?: unknown; isFetching: boolean; refetch(): unknown } }) {
  if (!query.error) return <div className="skeleton" role="progressbar" aria-label="Loading" />;
  return (
    <EmptyState title="This could not be loaded" message={toApiError(query.error).message}>
      <Button kind="secondary" disabled={query.isFetching} onClick={() => query.refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
}
