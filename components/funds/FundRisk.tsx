import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundFigures } from '@/core/market/fund';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { FactList, FactStrip } from '../ui/Facts';
import { percentChange } from '../ui/figures';
import { SectionTitle } from '../ui/SectionTitle';
import { riskFacts } from './riskFacts';

const RETURN_PERIODS = ['1m', '3m', '1y', '3y'] as const;
const RISK_PERIODS = ['1y', '3y'] as const;

export function FundFigureCards({ figures }: { figures: FundFigures }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof RISK_PERIODS)[number]>(figures.volatility3y === null ? '1y' : '3y');
  const risk = {
    volatility: figures[`volatility${period}`],
    maxDrawdown: figures[`maxDrawdown${period}`],
    sharpe: figures[`sharpe${period}`],
  };
  return (
    <>
      <SectionTitle title={t('fund.returns')} />
      <Card>
        <FactStrip
          facts={RETURN_PERIODS.map((each) => ({
            label: t(`period.${each}`),
            ...percentChange(figures[`return${each}`]),
          }))}
        />
      </Card>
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
