export function AlertsRow(): null {
  return null;
}
