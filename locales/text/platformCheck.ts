import type { TFunction } from 'i18next';
import { formatMoney, formatRate } from '@/core/common/format';
import type { Cause } from '@/core/ledger/moveIn/causes';

export function causeText(t: TFunction, cause: Cause, currency: string): string {
  switch (cause.about) {
    case 'dividends':
      return cause.since
        ? t(`platformCheck.cause.${cause.choice}Since`, { date: cause.since })
        : t(`platformCheck.cause.${cause.choice}`);
    case 'instalments':
      return t('platformCheck.cause.instalments', {
        count: cause.count,
        date: cause.date,
        amount: formatMoney(cause.amountFen, currency),
      });
    case 'fee':
      return t('platformCheck.cause.fee', { rate: formatRate(cause.rateE8) });
  }
}

export function correctionLabel(t: TFunction, cause: Cause): string {
  if (cause.about === 'instalments') return t('platformCheck.correction.instalments', { count: cause.count });
  return t(`platformCheck.correction.${cause.about === 'dividends' ? cause.choice : cause.about}`);
}
