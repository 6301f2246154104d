import type { TFunction } from 'i18next';
import { formatNav, formatUnits, formatYuan } from '@/core/format';
import type { TradeVersion } from '@/core/ledger/merge';
import { tradeKind, type TradeTerms } from '@/core/ledger/trade';

/** In units, or in yuan while those are pending. */
export function tradeSizeText(t: TFunction, { amount, units }: TradeTerms): string {
  return units ? t('ledger.unitCount', { units: formatUnits(units) }) : formatYuan(amount);
}

/** Every field of a trade on one line, so that any two versions of it read differently. */
export function versionText(t: TFunction, { trade, deleted }: TradeVersion): string {
  if (deleted) return t('sync.deleted');
  const parts = [
    `${t(`tradeKind.${tradeKind(trade)}`)} ${trade.fundCode}`,
    trade.date,
    trade.afterCutoff && t('trade.afterCutoff'),
    trade.amount && formatYuan(trade.amount),
    trade.units && tradeSizeText(t, trade),
    trade.nav && t('trade.atNav', { nav: formatNav(trade.nav) }),
    trade.fee && t('trade.withFee', { fee: formatYuan(trade.fee) }),
  ];
  return parts.filter(Boolean).join(' · ');
}
