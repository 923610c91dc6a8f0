// SLOT
export function ConnectionWatcher() {
  return null;
}
