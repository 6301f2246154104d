import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { sum } from '@/core/common/math/sum';
import { FileError, MAX_CELL_LENGTH, MAX_LINES, MAX_UNPACKED_BYTES } from '@/core/ledger/import/sheet';

/** It unpacks to at most 17 MB, which is how far past the limit unpacking can run. */
const CHUNK_BYTES = 16_384;

/** Pictures and the like are never unpacked. */
const NEEDED_PART = /\.(xml|rels|bin|vml)$/i;

/** XML may write a character as &#x4E2D;. */
const MAX_CELL_XML_LENGTH = 10 * MAX_CELL_LENGTH;

const TAG_START = '<'.charCodeAt(0);

/** A cell with something in it, from the 201st column, GS, on. */
const FAR_CELL = / r="(?:[A-Z]{3}|G[S-Z]|[H-Z][A-Z])(\d+)"[^<>/]*><(?!\/)/;

type Parts = Record<string, Uint8Array>;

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
function unpacked(zipped: Uint8Array): Parts {
  const parts: Parts = {};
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
function hasOverlongCell(xml: Uint8Array): boolean {
  for (let tag = xml.indexOf(TAG_START); tag >= 0 && tag + MAX_CELL_XML_LENGTH < xml.length;) {
    const next = xml.lastIndexOf(TAG_START, tag + MAX_CELL_XML_LENGTH);
    if (next === tag && /^<(\w+:)?[tv][ >]/.test(strFromU8(xml.subarray(tag, tag + 10), true))) return true;
    tag = next > tag ? next : xml.indexOf(TAG_START, tag + 1);
  }
  return false;
}

function lastFilledRow(xml: string): number {
  const lastValue = Math.max(xml.lastIndexOf('</v>'), xml.lastIndexOf('</is>'));
  const row = xml.lastIndexOf('<row ', lastValue);
  return Number(/ r="(\d+)"/.exec(xml.slice(row, row + 100))?.[1] ?? 0);
}

/** What follows a worksheet's cells is cut off, since the reader makes a cell for each one that a link spans. */
function checkedWorksheet(bytes: Uint8Array, xml: string): Uint8Array {
  const farCell = FAR_CELL.exec(xml);
  if (farCell) throw new FileError('tooManyColumns', Number(farCell[1]));
  if (lastFilledRow(xml) > MAX_LINES) throw new FileError('tooManyRows');
  const cellsEnd = xml.indexOf('>', xml.lastIndexOf('sheetData')) + 1;
  return bytes.subarray(0, bytes.length - strToU8(xml.slice(cellsEnd)).length);
}

/**
 * A small xlsx can unpack to gigabytes, and the workbook reader has no limits of its own. This applies ours first, and
 * hands on the parts that passed as an uncompressed xlsx, so that they are not unpacked twice.
 */
export function checkedXlsx(zipped: Uint8Array): { bytes: Uint8Array; hasFormulas: boolean } {
  requireSmallWorkbook(zipped);
  const parts = unpacked(zipped);
  let hasFormulas = false;
  for (const [name, bytes] of Object.entries(parts)) {
    const isWorksheet = /worksheets\/[^/]*\.xml$/i.test(name);
    if ((isWorksheet || /sharedStrings/i.test(name)) && hasOverlongCell(bytes)) throw new FileError('cellTooLong');
    if (!isWorksheet) continue;
    const xml = strFromU8(bytes);
    hasFormulas ||= xml.includes('f>');
    parts[name] = checkedWorksheet(bytes, xml);
  }
  return { bytes: zipSync(parts, { level: 0 }), hasFormulas };
}
