import type { NavE4, UnitsE2 } from '../../common/money';
import type { TradePosting } from '../accounting/posting';
import type { Match } from '../matching/matchTrades';
import type { FiguresError, LedgerTrade } from '../model/trade';
import type { Field } from './cells/columnTitles';
import type { FigureError } from './read/figures';
import type { PassReason } from './read/subjects';
import type { TermsError } from './read/tradeTerms';
import type { Line } from './sheet';

export type CellErrorReason = FigureError | 'missing' | 'foreign' | 'inFuture' | 'void' | 'tooLong';

export type RowErrorReason =
  | TermsError
  | FiguresError
  | 'extraCells'
  | 'pendingWithoutDate'
  | 'refunded'
  | 'refundWithoutBuy'
  | 'boughtAfterOpening'
  | 'profitOverValue'
  | 'beforeHistory'
  | 'farFromNav'
  | 'tooManyAccounts';

export type RowError =
  | { of: 'cell'; reason: CellErrorReason; field: Field; text: string }
  | { of: 'row'; reason: RowErrorReason }
  | { of: 'typeWord' | 'fundName'; text: string }
  | { of: 'duplicate'; match: Match }
  | { of: 'fund'; code: string }
  | { of: 'sell'; posting: TradePosting; isOwn: boolean };

export interface RefusedRow {
  line: Line;
  error: RowError;
}

/** A row that needs nothing done. */
export interface PassedRow {
  line: Line;
  reason: PassReason | 'confirmedInFile' | 'refund' | 'splitInFeed';
}

/** Why a new row deserves a look. It is imported as written all the same. */
export type Warning =
  | { about: 'fee' | 'noCost' }
  | { about: 'name'; name: string }
  | { about: 'units'; unitsE2: UnitsE2 }
  | { about: 'nav'; navE4: NavE4 };

/** What importing does with a row. `match` is the ledger's entry that the row was found to be. */
export type Outcome =
  | { status: 'new'; trade: LedgerTrade; warning: Warning | null }
  | { status: 'alreadyImported'; trade: LedgerTrade; match: LedgerTrade }
  /** The row confirms that entry, which becomes `trade`, or it says that the order was cancelled. */
  | { status: 'updated'; trade: LedgerTrade; match: LedgerTrade; isCancelled?: true }
  | { status: 'refused'; error: RowError }
  | { status: 'passedOver'; reason: PassedRow['reason'] };

export type RowStatus = Outcome['status'];

export type ReviewedRow = Outcome & { line: Line; key: number };
