import type { TFunction } from 'i18next';
import { formatMoney, formatNav, formatUnits } from '@/core/common/format';
import { YUAN } from '@/core/common/money';
import type { TradePosting } from '@/core/ledger/accounting/posting';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { tradeKind, type TradeTerms } from '@/core/ledger/model/trade';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import type { FundSeries } from '@/core/market/navSeries';

/** The unit for a field's label. */
export function currencyName(t: TFunction, fund: FundSeries | undefined): string {
  const { currency = YUAN } = fund?.terms ?? {};
  return currency === YUAN ? t('trade.yuan') : currency;
}

export function unitsText(t: TFunction, unitsE2: number): string {
  return t('ledger.unitCount', { units: formatUnits(unitsE2) });
}

export function tradeTitle(t: TFunction, trade: TradeTerms): string {
  const kind = tradeKind(trade);
  if (trade.dividendChoice) return t(`dividend.chosen.${trade.dividendChoice}`);
  if (trade.isAdjustment) return t(trade.type === 'sell' ? 'trade.adjustedDown' : 'trade.adjustedUp');
  if (trade.isSellAll) return t(kind === 'sell' ? 'trade.by.all' : 'trade.switchAll');
  return t(`tradeKind.${kind}`);
}

/** Names the sell that would pass the units held. `isOwn` when it is the one being saved. */
export function oversellText(
  t: TFunction,
  { trade, sellableE2 }: Pick<TradePosting, 'trade' | 'sellableE2'>,
  isOwn: boolean,
): string {
  const { amount, units, date } = trade;
  const size = units ? unitsText(t, units) : amount ? formatMoney(amount) : t('trade.allUnits');
  return t(isOwn ? 'error.oversell' : 'error.breaksSell', { size, date, held: formatUnits(sellableE2) });
}

function oneLine(parts: readonly (string | number | boolean | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Every field of a trade on one line, so that any two versions of it read differently. */
export function tradeText(t: TFunction, trade: TradeTerms, currency?: string): string {
  return oneLine([
    `${tradeTitle(t, trade)} ${trade.fundCode}`,
    trade.date,
    trade.afterCutoff && t('trade.afterCutoff'),
    trade.amount && formatMoney(trade.amount, currency),
    trade.units && unitsText(t, trade.units),
    trade.nav && t('trade.atNav', { nav: formatNav(trade.nav) }),
    trade.fee && t('trade.withFee', { fee: formatMoney(trade.fee, currency) }),
    trade.boughtOn && t('trade.boughtOnDate', { date: trade.boughtOn }),
  ]);
}

export function planText(t: TFunction, plan: RegularPlan): string {
  return oneLine([
    plan.fundCode,
    t(`dca.every.${plan.every}`),
    formatMoney(plan.amount),
    plan.fee && t('trade.withFee', { fee: formatMoney(plan.fee) }),
    plan.pausedOn && t('plans.paused'),
  ]);
}

export function accountName(t: TFunction, accounts: readonly LedgerAccount[], id: string): string {
  return accounts.find((account) => account.id === id)?.name || t('accounts.default');
}

/** Adds the account's name to a line, for a user who has more than one. */
export function withAccount(
  t: TFunction,
  text: string,
  { accountId }: { accountId: string },
  accounts: readonly LedgerAccount[],
  separator = ' · ',
): string {
  return accounts.length > 1 ? `${text}${separator}${accountName(t, accounts, accountId)}` : text;
}
