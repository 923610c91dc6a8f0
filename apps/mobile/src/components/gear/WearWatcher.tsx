// SLOT
export function WearWatcher() {
  return null;
}
