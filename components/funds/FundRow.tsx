import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundSummary } from '@/core/market/catalogue';
import { Card } from '../ui/Card';
import { percentChange } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Text } from '../ui/Text';
import { FUND_EMBLEMS } from './emblems';

interface FundRowProps {
  fund: FundSummary;
  /** A fund whose figures end before it says when they do. */
  marketDate: string | null;
  onPick: (code: string) => void;
}

export function FundRow({ fund, marketDate, onPick }: FundRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, tone } = percentChange(fund.return1y);
  return (
    <Card onPress={() => onPick(fund.code)}>
      <ItemLine
        emblem={FUND_EMBLEMS[fund.type]}
        title={fund.name}
        detail={`${fund.code} · ${t(`fundType.${fund.type}`)}`}
      >
        <Text kind="row" tone={tone}>
          {text}
        </Text>
        <Text kind="fine" tone="supporting">
          {t('period.1y')}
        </Text>
        {fund.navDate !== null && fund.navDate < (marketDate ?? '') && (
          <Text kind="fine" tone="faint">
            {t('funds.upTo', { date: fund.navDate })}
          </Text>
        )}
      </ItemLine>
    </Card>
  );
}
