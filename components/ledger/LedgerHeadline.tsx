import type { ReactElement, ReactNode } from 'react';
import { formatMoney, HIDDEN_AMOUNT } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useSettings } from '@/stores/user/settings';
import { moneyChange, type Fact, type Figure } from '../ui/figures/figures';
import { Headline, HeadlineNote } from '../ui/figures/Headline';
import { IconButton } from '../ui/IconButton';
import { FinePrint, Text } from '../ui/Text';
import { profitFigure } from './profitFigure';

interface LedgerHeadlineProps {
  ledger: LedgerView;
  /** On a tab, which may be opened with others looking on, the user can hide the amounts. */
  canHide?: boolean;
  /** The one account that the figures are of, so that they cannot pass for the total. */
  accountName?: string;
  /** Shown in place of the total P/L. */
  profit?: Fact;
  /** A small button in the top corner. */
  action?: ReactNode;
}

const HIDDEN: Figure = { text: HIDDEN_AMOUNT, tone: 'supporting' };

export function LedgerHeadline({
  ledger: { total, otherTotals, day, holdings, unvaluedCount, scope },
  accountName,
  profit,
  action,
  canHide = false,
}: LedgerHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = useSettings((settings) => canHide && settings.hidesAmounts);
  const shown = (figure: Figure): Figure => (isHidden ? HIDDEN : figure);
  const hideButton = (
    <IconButton
      look="plain"
      icon={isHidden ? 'eye-off' : 'eye'}
      label={t(isHidden ? 'ledger.showAmounts' : 'ledger.hideAmounts')}
      onPress={() => useSettings.setState({ hidesAmounts: !isHidden })}
    />
  );
  const pendingCount = sum(holdings, (holding) => holding.pendingCount);
  const label = t(scope.fundCode ? 'holding.marketValue' : 'ledger.marketValue');
  return (
    <Headline
      label={accountName ? t('ledger.inAccount', { label, account: accountName }) : label}
      {...shown({ text: formatMoney(total.marketValueFen, total.currency) })}
      corner={
        (canHide || !!action) && (
          <>
            {canHide && hideButton}
            {action}
          </>
        )
      }
    >
      <HeadlineNote
        label={profit?.label ?? t('ledger.totalProfit')}
        {...shown(profit ?? profitFigure(total.profitFen, total.totalReturn, total.currency))}
      />
      {day && (
        <HeadlineNote
          label={t('ledger.onDay', { date: day.date })}
          {...shown(moneyChange(day.changeFen, total.currency))}
        >
          {day.estimated && <FinePrint tone="warning">{t('ledger.estimate')}</FinePrint>}
          {day.leftOutCount > 0 && <FinePrint>{t('ledger.leftOut', { count: day.leftOutCount })}</FinePrint>}
        </HeadlineNote>
      )}
      {otherTotals.map(({ currency, marketValueFen, profitFen, totalReturn }) => (
        <HeadlineNote
          key={currency}
          label={t('ledger.otherTotal', {
            currency,
            value: shown({ text: formatMoney(marketValueFen, currency) }).text,
          })}
          {...shown(profitFigure(profitFen, totalReturn, currency))}
        />
      ))}
      {pendingCount > 0 && (
        <Text kind="note" tone="information">
          {t('ledger.pendingLeftOut', { count: pendingCount })}
        </Text>
      )}
      {unvaluedCount > 0 && (
        <Text kind="note" tone="warning">
          {t('ledger.unvalued', { count: unvaluedCount })}
        </Text>
      )}
    </Headline>
  );
}
