import type { Context } from '../context';

// SLOT
export async function revokeAllConnections(_context: Context, _userId: string): Promise<void> {}
