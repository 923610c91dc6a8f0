import type { ShopEstimate } from '../api';
import type { colors } from '../look';

/** The label and color role of each state, shared by the app and the portal. */
export const ESTIMATE_STATE_CHIPS = {
  pending: { label: 'Pending', tone: 'soon' },
  approved: { label: 'Approved', tone: 'ok' },
  declined: { label: 'Declined', tone: 'secondary' },
} as const satisfies Record<ShopEstimate['state'], { label: string; tone: keyof typeof colors }>;
