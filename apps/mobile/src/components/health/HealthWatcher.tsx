// SLOT
export function HealthWatcher() {
  return null;
}
