import { isoDate, type IsoDate } from '@/core/common/dates';
import { EMPTY_SOURCE, packSource, unpackSource, withFileRows, type NavSource } from '@/core/market/feed/navSource';
import { validateNavs } from '@/core/market/feed/validateNavs';
import { isTradingDay, type Calendar } from '@/core/market/calendar';
import type { FundProfile } from '@/core/funds/fund';
import { packSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { versionOf } from '../../common/hashes';
import type { FundRows } from './fundRows';
import type { ImportLog } from './importLog';

/** `fundSources/{code}`: the feed's own rows, kept so that a correction can be merged and judged among them. */
export interface FundSourceDoc {
  profile: FundProfile | null;
  packed: string;
  /** Of the history last published from it, which is not written again while it stays the same. */
  historyHash: string | null;
}

export interface PublishedFund {
  history: NavHistoryDoc;
  recent: NavRecentDoc;
  lastTradingDate: IsoDate | null;
}

export interface FundDocuments {
  source: FundSourceDoc;
  /** Null for NAVs whose fund the feed has not described yet. */
  published: PublishedFund | null;
}

function publish(profile: FundProfile, source: NavSource, calendar: Calendar, report: ImportLog): PublishedFund {
  const { code, name, type, buyFeePct, sellFeePct, lockDays, buyStatus, currency } = profile;
  const stated = Object.entries({ buyFeePct, sellFeePct, lockDays, buyStatus, currency });
  const { series, stoppedBefore, findings } = validateNavs(source, type, calendar);
  findings.forEach((finding) => report.add(finding));
  const packed = packSeries(series);
  const historyHash = versionOf(packed.history);
  const lastTradingDay = series.days.findLast((day) => isTradingDay(calendar, day));
  return {
    history: { hash: historyHash, packed: packed.history },
    recent: {
      code,
      name,
      type,
      ...Object.fromEntries(stated.filter(([, term]) => term !== null && term !== undefined)),
      historyHash,
      stoppedBefore: stoppedBefore === null ? null : isoDate(stoppedBefore),
      packed: packed.recent,
    },
    lastTradingDate: lastTradingDay === undefined ? null : isoDate(lastTradingDay),
  };
}

/** A fund's documents once the gathered rows are merged into those stored. */
export function fundDocuments(
  code: string,
  stored: FundSourceDoc | undefined,
  rows: FundRows,
  calendar: Calendar,
  report: ImportLog,
): FundDocuments {
  const profile = rows.profiles.get(code) ?? stored?.profile ?? null;
  const deliveries = rows.deliveries.get(code) ?? [];
  const source = deliveries.reduce(
    (merged, delivery) => withFileRows(merged, delivery, calendar),
    stored ? unpackSource(stored.packed) : EMPTY_SOURCE,
  );
  const origin = deliveries[0]?.rows[0]?.origin;
  if (!profile && origin) report.add({ ...origin, outcome: 'held', reason: `fund ${code} is not in the funds table` });

  const published = profile && publish(profile, source, calendar, report);
  return { source: { profile, packed: packSource(source), historyHash: published?.history.hash ?? null }, published };
}
