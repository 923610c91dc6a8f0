import type { WearActivity } from '@bikeskilog/core/wear';

// SLOT
export function WearPreview(_props: { gearId: string | null; activity: WearActivity }) {
  return null;
}
