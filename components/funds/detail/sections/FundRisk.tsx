import { useState, type ReactElement } from 'react';
import { RISK_PERIODS, type FundFigures, type RiskPeriod } from '@/core/funds/fund';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { FactList } from '@/components/ui/figures/Facts';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { riskFacts } from '../../riskFacts';

export function FundRisk({ figures }: { figures: FundFigures }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<RiskPeriod>(figures.volatility3y === null ? '1y' : '3y');
  const risk = {
    volatility: figures[`volatility${period}`],
    maxDrawdown: figures[`maxDrawdown${period}`],
    sharpe: figures[`sharpe${period}`],
  };
  return (
    <>
      <SectionTitle title={t('fund.risk')} />
      <Card>
        <Choice
          label={t('fund.riskPeriod')}
          options={RISK_PERIODS}
          labelOf={(option) => t(`period.${option}`)}
          value={period}
          onChange={setPeriod}
        />
        <FactList facts={riskFacts(t, risk)} />
      </Card>
    </>
  );
}
