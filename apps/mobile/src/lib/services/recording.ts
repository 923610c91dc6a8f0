// SLOT
export type RecordingServices = object;
