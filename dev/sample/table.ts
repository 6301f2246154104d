import Papa from 'papaparse';
import type { FeedFile } from '@/backend/market/feed/feed';

export type Row = Record<string, string | number>;

export function tableFile(name: string, rows: Row[]): FeedFile {
  return { path: `${name}.csv`, text: `${Papa.unparse(rows, { newline: '\n' })}\n` };
}
