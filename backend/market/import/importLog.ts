import { IMPORT_OUTCOMES, type ImportOutcome, type FeedError } from '@/core/market/feed/importReport';
import type { Finding } from '@/core/market/feed/validateNavs';
import { messageOf } from '../../common/errors';
import type { BadRow } from '../feed/csv';

/** Keeps a report within one document, without letting a flood of one kind hide another. */
const MAX_LISTED_PER_OUTCOME = 250;

/** What one run has to tell the operator. */
export class ImportLog {
  readonly counts: Record<ImportOutcome, number> = { failed: 0, skipped: 0, held: 0, loaded: 0 };
  private readonly listed: FeedError[] = [];

  add(error: FeedError | Finding): void {
    this.counts[error.outcome] += 1;
    if (this.counts[error.outcome] <= MAX_LISTED_PER_OUTCOME) this.listed.push(error);
  }

  skip(badRows: readonly BadRow[]): void {
    for (const { file, line, reason } of badRows) this.add({ file, line, outcome: 'skipped', reason });
  }

  fail(file: string, error: unknown): void {
    this.add({ file, line: null, outcome: 'failed', reason: messageOf(error) });
  }

  errors(): FeedError[] {
    return IMPORT_OUTCOMES.flatMap((outcome) => this.listed.filter((error) => error.outcome === outcome));
  }
}

export function describeFeedError({ file, line, outcome, reason }: FeedError): string {
  return `${file}${line === null ? '' : `, line ${line}`} (${outcome}): ${reason}`;
}
