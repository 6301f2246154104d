import type { ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import type { ManagerSummary } from '@/core/funds/managers/manager';
import { useTranslation } from '@/hooks/common/useTranslation';
import { yearsText } from '@/locales/text/figures';
import type { Rows } from '@/components/frame/DataFrame';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';

export const MANAGER_ICON: TileIcon = { icon: 'user', tone: 'paid' };

/** The company, the years and the funds tell two managers of one name apart. */
function ManagerRow({ manager, onPress }: { manager: ManagerSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, company, score, tenureYears, fundCount } = manager;
  const details = [company, tenureYears !== null && yearsText(t, tenureYears), t('funds.count', { count: fundCount })];
  return (
    <Card onPress={onPress}>
      <ItemLine tileIcon={MANAGER_ICON} title={name} detail={details.filter(Boolean).join(' · ')}>
        <EndFigure label={t('score.title')} text={formatWhole(score)} />
      </ItemLine>
    </Card>
  );
}

export function managerRows(onPick: (manager: ManagerSummary) => void): Rows<ManagerSummary[], ManagerSummary> {
  return {
    of: (managers) => managers,
    keyOf: ({ id }) => id,
    render: (manager) => <ManagerRow manager={manager} onPress={() => onPick(manager)} />,
  };
}
