// SLOT
export type TransferServices = object;
