import { isoDate, type EpochDay, type IsoDate } from '@/core/common/dates';
import type { FundProfile } from '@/core/funds/fund';
import { isTradingDay, type Calendar } from '@/core/market/calendar';
import { currentNavs, EMPTY_SOURCE, type NavSource } from '@/core/market/feed/navSource';
import { packSource, unpackSource } from '@/core/market/feed/packedSource';
import { validateNavs, type Finding } from '@/core/market/feed/validateNavs';
import { packSeries, type NavHistoryDoc, type NavRecentDoc, type NavSeries } from '@/core/market/navSeries';
import { versionOf } from '../../common/hashes';
import { fundsTable } from '../feed/tables';
import { currentRows, packTableRows, unlistedRow, unpackTableRows, type TableRow } from './tableRows';

/** All that the `funds` and `nav` tables have said of one fund. */
export interface FundSource {
  profileRows: TableRow[];
  navs: NavSource;
}

export interface PackedFundSource {
  profileRows?: string;
  /** What releases up to 0.2.1 stored in place of `profileRows`. */
  profile?: object | null;
  packed: string;
}

export function packFundSource({ profileRows, navs }: FundSource): PackedFundSource {
  return { profileRows: packTableRows(fundsTable, profileRows), packed: packSource(navs) };
}

export function unpackFundSource(doc: PackedFundSource | undefined): FundSource {
  const earlierRows = doc?.profile ? [unlistedRow(fundsTable, doc.profile)] : [];
  return {
    profileRows: doc?.profileRows ? unpackTableRows(fundsTable, doc.profileRows) : earlierRows,
    navs: doc ? unpackSource(doc.packed) : EMPTY_SOURCE,
  };
}

/** A fund with as much of its series as can be trusted. */
export interface ValidatedFund {
  profile: FundProfile;
  series: NavSeries;
  stoppedBefore: IsoDate | null;
  /** The last trading day that it has a NAV for. */
  lastTradingDate: IsoDate | null;
  /** The date of the last NAV of an earlier fund that had the same code. */
  formerFundUntil: IsoDate | null;
  findings: Finding[];
}

function dateOrNull(day: EpochDay | null = null): IsoDate | null {
  return day === null ? null : isoDate(day);
}

/** Null while the `funds` table does not have it. */
export function validateFund({ profileRows, navs }: FundSource, calendar: Calendar): ValidatedFund | null {
  const profile = currentRows(fundsTable, profileRows).at(0);
  if (!profile) return null;
  const current = currentNavs(navs, profile.inception, calendar);
  const { series, stoppedBefore, findings } = validateNavs(current, profile.type, calendar);

  const lastTradingDate = dateOrNull(series.days.findLast((day) => isTradingDay(calendar, day)));
  const formerFundUntil = dateOrNull(current.formerRows.at(-1)?.day);
  const origin = [...current.formerRows, ...profileRows].find((row) => row.origin)?.origin;
  if (formerFundUntil && origin) {
    const reason = `the NAVs of ${profile.code} up to ${formerFundUntil} are a former fund's, as a gap of over a year parts them from its inception`;
    findings.push({ ...origin, outcome: 'skipped', reason });
  }
  return { profile, series, stoppedBefore: dateOrNull(stoppedBefore), lastTradingDate, formerFundUntil, findings };
}

/** What the operator is told about the rows that have just been read. */
export function findingsOf(code: string, { navs }: FundSource, fund: ValidatedFund | null): Finding[] {
  if (fund) return fund.findings;
  const origin = navs.rows.find((row) => row.origin && row.state !== 'withdrawn')?.origin;
  return origin ? [{ ...origin, outcome: 'held', reason: `fund ${code} is not in the funds table` }] : [];
}

export interface SeriesDocs {
  history: NavHistoryDoc;
  recent: NavRecentDoc;
}

export function seriesDocsOf({ profile, series, stoppedBefore }: ValidatedFund): SeriesDocs {
  const { code, name, type, buyFeePct, sellFeePct, lockDays, buyStatus, currency, indexCode } = profile;
  const terms = Object.entries({ buyFeePct, sellFeePct, lockDays, buyStatus, currency, indexCode }).filter(
    ([, term]) => term !== null,
  );
  const packed = packSeries(series);
  const historyHash = versionOf(packed.history);
  return {
    history: { hash: historyHash, packed: packed.history },
    recent: { code, name, type, ...Object.fromEntries(terms), historyHash, stoppedBefore, packed: packed.recent },
  };
}
