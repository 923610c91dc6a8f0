// SLOT
export function TransferSection() {
  return null;
}
