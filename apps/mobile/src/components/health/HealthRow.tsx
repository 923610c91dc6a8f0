// SLOT
export function HealthRow() {
  return null;
}
