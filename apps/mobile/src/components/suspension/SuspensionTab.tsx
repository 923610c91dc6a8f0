import type { Gear } from '@bikeskilog/core/api';

// SLOT
export function SuspensionTab(_props: { gear: Gear }) {
  return null;
}
