import type { ProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { Button, Notice } from '../common';

interface SyncFailureNoticeProps {
  provider: ProviderName;
  isRetrying: boolean;
  onRetry(): void;
}

export function SyncFailureNotice({ provider, isRetrying, onRetry }: SyncFailureNoticeProps) {
  const label = SOURCE_LABELS[provider];
  return (
    <Notice
      icon="sync-alert"
      tone="due"
      title={`${label} sync failed`}
      detail="New activities may be missing. Those already here are safe."
    >
      <Button
        label="Retry"
        spokenLabel={`Retry ${label}`}
        kind="secondary"
        size="thumb"
        busy={isRetrying}
        onPress={onRetry}
      />
    </Notice>
  );
}
