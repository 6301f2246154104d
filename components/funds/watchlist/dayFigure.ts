import type { TFunction } from 'i18next';
import { percentChange, type Figure } from '@/components/ui/figures/figures';
import { formatNav, formatYield } from '@/core/common/format';
import { sevenDayYield } from '@/core/funds/analysis/moneyYield';
import type { WatchedFund } from '@/core/funds/watchlist';

/** The day's change over the NAV. A money fund has neither, and shows its seven-day yield. */
export function dayFigure(t: TFunction, { fund, dayReturn }: WatchedFund): { figure: Figure; detail: string } {
  if (fund?.type === 'money')
    return { figure: { text: formatYield(sevenDayYield(fund.series)) }, detail: t('fund.sevenDayYield') };
  const nav = formatNav(fund?.series.navE4.at(-1) ?? null);
  return { figure: percentChange(dayReturn), detail: t('watchlist.nav', { nav }) };
}
