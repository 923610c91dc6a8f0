import type { OperatorCommand } from '../operator/command';

// SLOT
export const trailCommands: OperatorCommand[] = [];
