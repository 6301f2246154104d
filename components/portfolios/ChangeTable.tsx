import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { weightChanges, type Change } from '@/core/portfolios/rebalance';
import { Icon } from '../ui/Icon';
import { WeightTable, type WeightLine } from './WeightTable';

function markOf(changeBp: number): ReactElement {
  if (changeBp === 0) return <Icon name="minus" tone="faint" size="small" />;
  return (
    <Icon
      name={changeBp > 0 ? 'arrow-up-right' : 'arrow-down-right'}
      tone={changeBp > 0 ? 'gain' : 'loss'}
      size="small"
    />
  );
}

export function ChangeTable({
  change,
  nameOf,
}: {
  change: Change;
  nameOf: (fundCode: string) => string;
}): ReactElement {
  const { t } = useTranslation();
  const lines = weightChanges(change).map(({ fundCode, beforeBp, afterBp }): WeightLine => ({
    fundCode,
    weightsBp: [beforeBp, afterBp],
    mark: markOf(afterBp - beforeBp),
  }));
  return <WeightTable headings={[t('rebalance.before'), t('rebalance.after')]} lines={lines} nameOf={nameOf} />;
}
