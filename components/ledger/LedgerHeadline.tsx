import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '@/core/common/format';
import type { Ledger } from '@/core/ledger/accounting/holdings';
import { sum } from '@/core/common/math/sum';
import { useSettings } from '@/stores/user/settings';
import { yuanChange, type Figure } from '../ui/figures';
import { Headline, HeadlineNote } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface LedgerHeadlineProps {
  ledger: Ledger;
  /** On a tab, which may be opened with others looking on, the user can hide the amounts. */
  canHide?: boolean;
}

const HIDDEN: Figure = { text: '¥••••••', tone: 'supporting' };

export function LedgerHeadline({
  ledger: { total, day, holdings, unvaluedCount },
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
      label={t('ledger.marketValue')}
      {...shown({ text: formatYuan(total.marketValueFen) })}
      corner={canHide && hideButton}
    >
      <HeadlineNote label={t('ledger.totalProfit')} {...shown(yuanChange(total.profitFen))} />
      {day && (
        <HeadlineNote label={t('ledger.onDay', { date: day.date })} {...shown(yuanChange(day.changeFen))}>
          {day.estimated && <Tag tone="warning" label={t('ledger.estimate')} />}
          {day.leftOutCount > 0 && <Tag label={t('ledger.leftOut', { count: day.leftOutCount })} />}
        </HeadlineNote>
      )}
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
