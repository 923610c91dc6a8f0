// SLOT
export function RecordingStrip() {
  return null;
}
