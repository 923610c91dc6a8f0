import { STATUS_LABELS } from '@bikeskilog/core/format';
import type { PartWear } from '@bikeskilog/core/wear';
import { Chip } from '../common';

export function StatusChip({ wear: { part, status } }: { wear: PartWear }) {
  return part.enabled ? <Chip label={STATUS_LABELS[status]} tone={status} /> : <Chip label="Off" />;
}
