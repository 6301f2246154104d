import type { ReactElement } from 'react';
import { formatPercent } from '@/core/common/format';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { weightChanges, type TargetChange } from '@/core/portfolios/rebalance';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Icon } from '../ui/Icon';
import { FigureTable } from './FigureTable';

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

interface ChangeTableProps {
  change: TargetChange;
  nameOf: (fundCode: string) => string;
}

export function ChangeTable({ change, nameOf }: ChangeTableProps): ReactElement {
  const { t } = useTranslation();
  const rows = weightChanges(change).map(({ fundCode, beforeBp, afterBp }) => ({
    key: fundCode,
    label: nameOf(fundCode),
    mark: markOf(afterBp - beforeBp),
    figures: [beforeBp, afterBp].map((weightBp) => ({ text: formatPercent(weightBp / WHOLE_BP) })),
  }));
  return <FigureTable headings={[t('rebalance.before'), t('rebalance.after')]} rows={rows} />;
}
