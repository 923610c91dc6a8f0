import type { Part, ServiceRecord } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';

/** "Brake pads, Chain", or "Inspection: Chain". */
export function formatServiceTitle(service: ServiceRecord, parts: readonly Part[]): string {
  const partNames = parts
    .filter(({ id }) => service.partIds.includes(id))
    .map(partLabel)
    .sort()
    .join(', ');
  if (service.kind === 'inspection') return partNames ? `Inspection: ${partNames}` : 'Inspection';
  return partNames || 'Service';
}
