import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listedFundAt } from '@/core/funds/catalogue/families';
import { RETURN_PERIODS, type FundType, type ReturnPeriod } from '@/core/funds/fund';
import { useRankings } from '@/hooks/funds/useRankings';
import { DataFrame } from '../frame/DataFrame';
import { Choice } from '../ui/forms/Choice';
import { percentChange } from '../ui/figures';
import { Prompt } from '../ui/Prompt';
import { LIST_SKELETON } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { FundRow } from './FundRow';
import { TypeChoice } from './TypeChoice';

export function Rankings(): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<FundType | 'all'>('all');
  const [period, setPeriod] = useState<ReturnPeriod>('1y');
  const source = useRankings(type, period);
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      rows={{
        of: ({ ranked }) => ranked,
        keyOf: ({ row }) => String(row),
        render({ row, rank }, { catalogue }) {
          const fund = listedFundAt(catalogue, row);
          const figure = { label: t(`period.${period}`), ...percentChange(catalogue[`return${period}`][row]) };
          return <FundRow fund={fund} rank={rank} marketDate={source.freshness.asOf} figure={figure} />;
        },
      }}
    >
      {({ ranked }) => (
        <>
          <TypeChoice value={type} onChange={setType} />
          <Choice
            label={t('rankings.period')}
            options={RETURN_PERIODS}
            labelOf={(option) => t(`shortPeriod.${option}`)}
            value={period}
            onChange={setPeriod}
          />
          {ranked.length === 0 ? (
            <Prompt picture="award" title={t('rankings.none.title')} body={t('rankings.none.body')} />
          ) : (
            <Text kind="note" tone="faint">
              {t('rankings.note')}
            </Text>
          )}
        </>
      )}
    </DataFrame>
  );
}
