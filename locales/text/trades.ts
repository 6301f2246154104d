import type { TFunction } from 'i18next';
import { formatNav, formatUnits, formatYuan } from '@/core/common/format';
import type { LedgerAccount } from '@/core/ledger/model/account';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import { tradeKind, type TradeTerms } from '@/core/ledger/model/trade';

/** In units, or in yuan while those are pending. */
export function tradeSizeText(t: TFunction, { amount, units }: TradeTerms): string {
  return units ? t('ledger.unitCount', { units: formatUnits(units) }) : formatYuan(amount);
}

function oneLine(parts: readonly (string | number | boolean | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Every field of a trade on one line, so that any two versions of it read differently. */
export function tradeText(t: TFunction, trade: TradeTerms): string {
  return oneLine([
    `${t(`tradeKind.${tradeKind(trade)}`)} ${trade.fundCode}`,
    trade.date,
    trade.afterCutoff && t('trade.afterCutoff'),
    trade.amount && formatYuan(trade.amount),
    trade.units && tradeSizeText(t, trade),
    trade.nav && t('trade.atNav', { nav: formatNav(trade.nav) }),
    trade.fee && t('trade.withFee', { fee: formatYuan(trade.fee) }),
  ]);
}

export function planText(t: TFunction, plan: RegularPlan): string {
  return oneLine([
    plan.fundCode,
    t(`dca.every.${plan.every}`),
    formatYuan(plan.amount),
    plan.fee && t('trade.withFee', { fee: formatYuan(plan.fee) }),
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
