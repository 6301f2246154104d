export function PurchaseRows(): null {
  return null;
}
