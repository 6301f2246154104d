import type { ReactElement } from 'react';
import { formatPercent } from '@/core/common/format';
import type { TradingCosts } from '@/core/portfolios/simulation/afterFees';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Card } from '../ui/Card';
import { FactList } from '../ui/figures/Facts';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { missingFeesText } from './figures';

export function MissingFeesNotice({ names }: { names: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const text = missingFeesText(t, names);
  return text === null ? null : <Notice tone="warning" text={text} />;
}

export function TradingCostsCard({ costs: { feesPaid, turnover } }: { costs: TradingCosts }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fees.title')} />
      <Card>
        <FactList
          facts={[
            { label: t('fees.paid'), note: t('fees.paidNote'), text: formatPercent(feesPaid) },
            { label: t('fees.turnover'), note: t('fees.turnoverNote'), text: formatPercent(turnover) },
          ]}
        />
      </Card>
    </>
  );
}
