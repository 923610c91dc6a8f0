// SLOT
export {};
