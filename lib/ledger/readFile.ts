import { FileError, MAX_FILE_BYTES, type Sheet } from '@/core/ledger/import/sheet';

/** A file that the user chose. Its size is known before it is read, so one that is too large never is. */
export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const FORMAT_BY_FIRST_BYTES: Partial<Record<string, 'xlsx' | 'xls'>> = { '80,75,3,4': 'xlsx', '208,207,17,224': 'xls' };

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
  const format = FORMAT_BY_FIRST_BYTES[bytes.subarray(0, 4).join()];
  if (format) return (await import('./readWorkbook')).sheetsOfWorkbook({ format, bytes });
  const text = textOf(bytes);
  const trimmed = text.trimStart();
  if (trimmed.startsWith('<'))
    return (await import('./readWorkbook')).sheetsOfWorkbook({ format: 'markup', text: trimmed });
  if (text.startsWith('%PDF')) throw new FileError('pdf');
  if (/[\u0001-\u0008]/.test(text.slice(0, 1000))) throw new FileError('unreadable');
  return [sheetOfText(text)];
}
