import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { sum } from '@/core/common/math/sum';
import { FileError, MAX_CELL_LENGTH, MAX_LINES, MAX_UNPACKED_BYTES } from '@/core/ledger/import/sheet';

/** It unpacks to at most 4 MB, which is how far past the limit unpacking can run. */
const CHUNK_BYTES = 4096;

/** Pictures and the like are never unpacked. */
const NEEDED_PART = /\.(xml|rels|bin|vml)$/i;

/** XML may write a character as &#x4E2D;. */
const MAX_CELL_XML_LENGTH = 10 * MAX_CELL_LENGTH;

/** A cell with something in it, from the 201st column, GS, on. */
const FAR_CELL = / r="(?:[A-Z]{3}|G[S-Z]|[H-Z][A-Z])(\d+)"[^<>/]*><(?!\/)/;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Reads only the archive's list of contents. */
function requireSmallWorkbook(zipped: Uint8Array): void {
  let [statedBytes, isWorkbook] = [0, false];
  unzipSync(zipped, {
    filter({ name, originalSize }) {
      statedBytes += originalSize;
      isWorkbook ||= /\[Content_Types]\.xml$/i.test(name);
      return false;
    },
  });
  if (!isWorkbook) throw new FileError('archive');
  if (statedBytes > MAX_UNPACKED_BYTES) throw new FileError('tooLargeUnpacked');
}

/** The list of contents may understate the sizes, so they are also counted as they come. */
function unpacked(zipped: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let byteCount = 0;
  const unzip = new Unzip((part) => {
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isLast) parts[part.name] = joined(chunks);
    };
    if (NEEDED_PART.test(part.name)) part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zipped.length; start += CHUNK_BYTES) {
    unzip.push(zipped.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= zipped.length);
    if (byteCount > MAX_UNPACKED_BYTES) throw new FileError('tooLargeUnpacked');
  }
  return parts;
}

/** Jumps from tag to tag, as far as the longest cell at a time. */
function hasOverlongCell(xml: string): boolean {
  for (let tag = xml.indexOf('<'); tag >= 0 && tag + MAX_CELL_XML_LENGTH < xml.length;) {
    const next = xml.lastIndexOf('<', tag + MAX_CELL_XML_LENGTH);
    if (next === tag && /^<(\w+:)?[tv][ >]/.test(xml.slice(tag, tag + 10))) return true;
    tag = next > tag ? next : xml.indexOf('<', tag + 1);
  }
  return false;
}

function lastFilledRow(xml: string): number {
  const lastValue = Math.max(xml.lastIndexOf('</v>'), xml.lastIndexOf('</is>'));
  const row = xml.lastIndexOf('<row ', lastValue);
  return Number(/ r="(\d+)"/.exec(xml.slice(row, row + 100))?.[1] ?? 0);
}

/** What follows a worksheet's cells is cut off, since the reader makes a cell for each one that a link spans. */
function checkedPart(bytes: Uint8Array): Uint8Array {
  const xml = strFromU8(bytes);
  if (hasOverlongCell(xml)) throw new FileError('cellTooLong');
  const cellsEnd = xml.indexOf('>', xml.lastIndexOf('sheetData')) + 1;
  if (!xml.includes('sheetData')) return bytes;
  const farCell = FAR_CELL.exec(xml);
  if (farCell) throw new FileError('tooManyColumns', Number(farCell[1]));
  if (lastFilledRow(xml) > MAX_LINES) throw new FileError('tooManyRows');
  return bytes.subarray(0, bytes.length - strToU8(xml.slice(cellsEnd)).length);
}

/**
 * A small xlsx can unpack to gigabytes, and the workbook reader has no limits of its own. This applies ours first, and
 * returns the parts that passed as an uncompressed xlsx, so that they are not unpacked twice.
 */
export function checkedXlsx(zipped: Uint8Array): Uint8Array {
  requireSmallWorkbook(zipped);
  const parts = unpacked(zipped);
  for (const name of Object.keys(parts))
    if (/(worksheets\/[^/]*|sharedStrings)\.xml$/i.test(name)) parts[name] = checkedPart(parts[name]);
  return zipSync(parts, { level: 0 });
}
