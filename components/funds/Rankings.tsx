import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { listedFundAt } from '@/core/funds/catalogue/families';
import type { RankingScope } from '@/core/funds/catalogue/rankings';
import { RETURN_FIELDS, RETURN_PERIODS, type ReturnPeriod } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useRankings } from '@/hooks/funds/useRankings';
import { DataFrame } from '../frame/DataFrame';
import { CheckRow } from '../ui/forms/CheckRow';
import { Choice } from '../ui/forms/Choice';
import { percentChange } from '../ui/figures/figures';
import { Prompt } from '../ui/Prompt';
import { LIST_SKELETON } from '../ui/Skeleton';
import { FinePrint } from '../ui/Text';
import { FundRow } from './FundRow';
import { KindChoice } from './KindChoice';

/** On a narrower screen, the periods scroll sideways so that each stays large enough for a thumb. */
const MIN_WIDTH_FOR_SWITCH = RETURN_PERIODS.length * size.target + 2 * (space.gutter + space.xs);

export function Rankings(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [scope, setScope] = useState<RankingScope>({ type: 'all' });
  const [period, setPeriod] = useState<ReturnPeriod>('1y');
  const source = useRankings(scope, period);
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      rows={{
        of: ({ ranked }) => ranked,
        keyOf: ({ row }) => String(row),
        render({ row, rank }, { catalogue }) {
          const fund = listedFundAt(catalogue, row);
          const figure = { label: t(`period.${period}`), ...percentChange(catalogue[RETURN_FIELDS[period]][row]) };
          return <FundRow fund={fund} rank={rank} marketDate={source.freshness.asOf} figure={figure} />;
        },
      }}
    >
      {({ catalogue, ranked }) => (
        <>
          <View style={styles.choices}>
            <KindChoice catalogue={catalogue} value={scope} onChange={(kind) => setScope({ ...scope, ...kind })} />
            <Choice
              look={width < MIN_WIDTH_FOR_SWITCH ? 'chips' : 'switch'}
              label={t('rankings.period')}
              options={RETURN_PERIODS}
              labelOf={(option) => t(`shortPeriod.${option}`)}
              value={period}
              onChange={setPeriod}
            />
            <FinePrint>{t('rankings.note')}</FinePrint>
          </View>
          <CheckRow
            label={t('screener.includeSilent')}
            isChecked={!!scope.includesSilent}
            onChange={(includesSilent) => setScope({ ...scope, includesSilent })}
          />
          {ranked.length === 0 && (
            <Prompt picture="award" title={t('rankings.none.title')} body={t('rankings.none.body')} />
          )}
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.s },
});
