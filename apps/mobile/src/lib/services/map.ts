// SLOT
export type MapServices = object;
