import type { Finding } from '@/core/feed/vet';
import { messageOf } from '../errors';
import type { BadRow } from '../feed/csv';

/** Gravest first. A failed file changes nothing, and is tried again at the next run. */
const OUTCOMES = ['failed', 'skipped', 'held', 'loaded'] as const;

type Outcome = (typeof OUTCOMES)[number];

export interface Problem {
  file: string;
  line: number | null;
  outcome: Outcome;
  reason: string;
}

/** Keeps a report within one document, without letting a flood of one kind hide another. */
const LISTED_PER_OUTCOME = 250;

/** What one run has to tell the operator. */
export class Report {
  readonly counts: Record<Outcome, number> = { failed: 0, skipped: 0, held: 0, loaded: 0 };
  private readonly listed: Problem[] = [];

  add(problem: Problem | Finding): void {
    this.counts[problem.outcome] += 1;
    if (this.counts[problem.outcome] <= LISTED_PER_OUTCOME) this.listed.push(problem);
  }

  skip(badRows: readonly BadRow[]): void {
    for (const { file, line, reason } of badRows) this.add({ file, line, outcome: 'skipped', reason });
  }

  fail(file: string, error: unknown): void {
    this.add({ file, line: null, outcome: 'failed', reason: messageOf(error) });
  }

  problems(): Problem[] {
    return OUTCOMES.flatMap((outcome) => this.listed.filter((problem) => problem.outcome === outcome));
  }
}

export function describeProblem({ file, line, outcome, reason }: Problem): string {
  return `${file}${line === null ? '' : `, line ${line}`} (${outcome}): ${reason}`;
}
