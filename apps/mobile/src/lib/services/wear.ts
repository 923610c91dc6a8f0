// SLOT
export type WearServices = object;
