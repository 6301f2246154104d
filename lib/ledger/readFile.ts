import { FileError, MAX_FILE_BYTES, type Sheet } from '@/core/ledger/import/read/sheet';

/** A file that the user chose. Its size is known before it is read, so one that is too large never is. */
export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** How xlsx and the older xls begin. */
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];

function requireSmall(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new FileError('tooLarge');
}

/** A file's sheets, known by its content since names mislead, or those of pasted cells. The readers load on demand. */
export async function sheetsOf(source: ChosenFile | string): Promise<Sheet[]> {
  requireSmall(typeof source === 'string' ? source.length : source.size);
  const { sheetOfText, textOf } = await import('./readText');
  if (typeof source === 'string') return [sheetOfText(source)];

  const bytes = await source.bytes();
  requireSmall(bytes.length);
  const content = WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join()) ? bytes : textOf(bytes);
  if (typeof content !== 'string' || /^\s*</.test(content))
    return (await import('./readWorkbook')).sheetsOfWorkbook(content);
  if (/^%PDF|[\u0001-\u0008]/.test(content.slice(0, 1000))) throw new FileError('unreadable');
  return [sheetOfText(content)];
}
