export function ExportLedgerButton(): null {
  return null;
}
