import type { EpochDay, IsoDate } from '@/core/common/dates';
import type { NavFileRows } from '@/core/market/feed/navSource';
import type { FundProfile } from '@/core/funds/fund';
import { sum } from '@/core/common/math/sum';
import { tableOf, type FeedFile } from '../feed/feed';
import { readCalendar, readNavRows, readProfiles, type Read } from '../feed/fundTables';
import type { ImportLog } from './importLog';

export const FUND_TABLES = ['calendar', 'funds', 'nav'] as const;

/** The good rows of some calendar, fund and NAV files, gathered by fund. */
export class FundRows {
  readonly tradingDays: EpochDay[] = [];
  readonly profiles = new Map<string, FundProfile>();
  readonly deliveries = new Map<string, NavFileRows[]>();

  constructor(
    private readonly today: IsoDate,
    private readonly report: ImportLog,
  ) {}

  take(file: FeedFile): number {
    switch (tableOf(file) as (typeof FUND_TABLES)[number]) {
      case 'calendar': {
        const days = this.good(readCalendar(file));
        for (const day of days) this.tradingDays.push(day);
        return days.length;
      }
      case 'funds': {
        const profiles = this.good(readProfiles(file));
        for (const profile of profiles) this.profiles.set(profile.code, profile);
        return profiles.length;
      }
      case 'nav': {
        const byFund = [...this.good(readNavRows(file, this.today))];
        for (const [code, delivery] of byFund)
          this.deliveries.set(code, [...(this.deliveries.get(code) ?? []), delivery]);
        return sum(byFund, ([, delivery]) => delivery.rows.length);
      }
    }
  }

  private good<Value>({ value, badRows }: Read<Value>): Value {
    this.report.skip(badRows);
    return value;
  }
}
