// SLOT
export function WearSettings() {
  return null;
}
