import { useState, type ReactElement } from 'react';
import { formatPoints, formatTwoDecimals } from '@/core/common/format';
import { correlationLevelOf } from '@/core/funds/analysis/diversification';
import { totalWeightPctOf, type StockHolding } from '@/core/funds/stocks/stocks';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { useDiversification, useStocksAlreadyHeld } from '@/hooks/funds/useMyFunds';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';

const TONES = { high: 'warning', medium: 'information', low: 'good' } as const;

interface FundDiversificationProps {
  detail: FundDetail;
  /** The fund's top ten. */
  stocks: readonly StockHolding[];
}

export function FundDiversification({ detail, stocks }: FundDiversificationProps): ReactElement | null {
  const { t } = useTranslation();
  const found = useDiversification(detail);
  // The overlap costs a read for each held fund, so it waits until it is asked for.
  const [isAsked, setIsAsked] = useState(false);
  const shared = useStocksAlreadyHeld(stocks, found && isAsked ? found.stockFundCodes : []);
  if (!found) return null;

  const { correlation, closest, stockFundCodes } = found;
  const correlationLevel = correlation === null ? null : correlationLevelOf(correlation);
  const showsOverlap = isAsked && !shared.isLoading;
  const isIncomplete = found.isIncomplete || (showsOverlap && shared.hasFailed);
  const sharedNames = shared.data?.map(({ stockName }) => stockName).join(' · ') || undefined;
  return (
    <>
      <SectionTitle title={t('diversification.title')} />
      <Card>
        {correlationLevel && <Notice tone={TONES[correlationLevel]} text={t(`diversification.${correlationLevel}`)} />}
        <FactList
          facts={[
            { label: t('diversification.correlation'), text: formatTwoDecimals(correlation) },
            !!closest && {
              label: t('diversification.closest'),
              note: closest.name,
              text: formatTwoDecimals(closest.correlation),
            },
            showsOverlap && {
              label: t('diversification.overlap'),
              note: shared.data || shared.hasFailed ? sharedNames : t('diversification.noHeldStocks'),
              text: formatPoints(shared.data && totalWeightPctOf(shared.data)),
            },
          ]}
        />
        {!showsOverlap && stocks.length > 0 && stockFundCodes.length > 0 && (
          <Button
            look="outlined"
            icon="layers"
            label={t('diversification.checkOverlap')}
            isBusy={isAsked}
            onPress={() => setIsAsked(true)}
          />
        )}
        {isIncomplete && <FinePrint tone="warning">{t('diversification.incomplete')}</FinePrint>}
        <FinePrint>{t('diversification.note')}</FinePrint>
      </Card>
    </>
  );
}
