import type { OperatorCommand } from '../operator/command';

// SLOT
export const shopCommands: OperatorCommand[] = [];
