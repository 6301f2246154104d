import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/core/common/format';
import type { Ledger } from '@/core/ledger/reports/holdings';
import { sum } from '@/core/common/math/sum';
import { useSettings } from '@/stores/user/settings';
import { moneyChange, type Figure } from '../ui/figures';
import { Headline, HeadlineNote } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { profitFigure } from './profitFigure';

interface LedgerHeadlineProps {
  ledger: Ledger;
  /** On a tab, which may be opened with others looking on, the user can hide the amounts. */
  canHide?: boolean;
  /** The one account that the figures are of, so that they cannot pass for the total. */
  accountName?: string;
}

const HIDDEN: Figure = { text: '¥••••••', tone: 'supporting' };

export function LedgerHeadline({
  ledger: { total, otherTotals, day, holdings, unvaluedCount },
  accountName,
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
  return (
    <Headline
      label={accountName ? t('ledger.marketValueIn', { account: accountName }) : t('ledger.marketValue')}
      {...shown({ text: formatMoney(total.marketValueFen, total.currency) })}
      corner={canHide && hideButton}
    >
      <HeadlineNote
        label={t('ledger.totalProfit')}
        {...shown(profitFigure(total.profitFen, total.totalReturn, total.currency))}
      />
      {day && (
        <HeadlineNote
          label={t('ledger.onDay', { date: day.date })}
          {...shown(moneyChange(day.changeFen, total.currency))}
        >
          {day.estimated && <Tag tone="warning" label={t('ledger.estimate')} />}
          {day.leftOutCount > 0 && <Tag label={t('ledger.leftOut', { count: day.leftOutCount })} />}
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
