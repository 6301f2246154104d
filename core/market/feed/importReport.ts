/** Gravest first. A failed file changes nothing, and is tried again at the next run. */
export const IMPORT_OUTCOMES = ['failed', 'skipped', 'held', 'loaded'] as const;

export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export interface FeedError {
  file: string;
  line: number | null;
  outcome: ImportOutcome;
  reason: string;
}

/** `importReports/{id}`, written by a run that found any problem. */
export interface ImportReport {
  job: 'nightly' | 'intraday' | 'news';
  atMs: number;
  counts: Record<ImportOutcome, number>;
  problems: FeedError[];
}
