import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPoints, formatTwoDecimals } from '@/core/common/format';
import { likenessOf } from '@/core/funds/analysis/diversification';
import { totalWeightPctOf } from '@/core/funds/stocks/stocks';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { useDiversification } from '@/hooks/funds/useMyFunds';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';

const TONES = { high: 'warning', medium: 'information', low: 'good' } as const;

export function FundDiversification({ detail }: { detail: FundDetail }): ReactElement | null {
  const { t } = useTranslation();
  const found = useDiversification(detail);
  if (!found) return null;
  const { correlation, closest, sharedStocks, isIncomplete } = found;
  const likeness = correlation === null ? null : likenessOf(correlation);
  return (
    <>
      <SectionTitle title={t('diversification.title')} />
      <Card>
        {likeness && <Notice tone={TONES[likeness]} text={t(`diversification.${likeness}`)} />}
        <FactList
          facts={[
            { label: t('diversification.correlation'), text: formatTwoDecimals(correlation) },
            !!closest && {
              label: t('diversification.closest'),
              note: closest.name,
              text: formatTwoDecimals(closest.correlation),
            },
            !!sharedStocks && {
              label: t('diversification.overlap'),
              note: sharedStocks.map(({ stockName }) => stockName).join(' · ') || undefined,
              text: formatPoints(totalWeightPctOf(sharedStocks)),
            },
          ]}
        />
        {isIncomplete && <FinePrint tone="warning">{t('diversification.incomplete')}</FinePrint>}
        <FinePrint>{t('diversification.note')}</FinePrint>
      </Card>
    </>
  );
}
