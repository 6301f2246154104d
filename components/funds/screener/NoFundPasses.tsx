import type { ReactElement } from 'react';
import { NO_FILTER, tightestCondition, withoutCondition } from '@/core/funds/catalogue/screener';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ScreenerResult } from '@/hooks/funds/useScreener';
import { setFilter } from '@/stores/funds/screener';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { conditionText } from './screenFacts';

export function NoFundPasses({ screened: { catalogue, filter } }: { screened: ScreenerResult }): ReactElement {
  const { t } = useTranslation();
  const tightest = tightestCondition(catalogue, filter);
  const advice =
    tightest &&
    t('screener.none.loosen', { name: conditionText(t, filter, tightest.condition), count: tightest.count });
  return (
    <Prompt picture="filter" title={t('screener.none.title')} body={advice ?? t('screener.none.several')}>
      <Button
        look="outlined"
        label={t(tightest ? 'screener.none.drop' : 'screener.none.clear')}
        onPress={() => setFilter(tightest ? withoutCondition(filter, tightest.condition) : NO_FILTER)}
      />
    </Prompt>
  );
}
