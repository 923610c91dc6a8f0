// SLOT
export function ConnectionBanner() {
  return null;
}
