import { useState, type ReactElement } from 'react';
import { formatWhole, formatWholeChange } from '@/core/common/format';
import {
  SHARE_CHANGES,
  shareChangeOf,
  type Institution,
  type InstitutionHolding,
  type ShareChange,
} from '@/core/funds/stocks/institution';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useInstitution } from '@/hooks/funds/useInstitutions';
import { DataFrame } from '@/components/frame/DataFrame';
import { openStock } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { FactStrip } from '@/components/ui/figures/Facts';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

const VIEWS = ['all', ...SHARE_CHANGES] as const;

const CHANGE_ICONS: Record<ShareChange | 'same', TileIcon> = {
  new: { icon: 'plus', tone: 'information' },
  raised: { icon: 'arrow-up', tone: 'gain' },
  cut: { icon: 'arrow-down', tone: 'loss' },
  soldOut: { icon: 'x', tone: 'warning' },
  same: { icon: 'minus', tone: 'supporting' },
};

function SharesCard({ holding }: { holding: InstitutionHolding }): ReactElement {
  const { t } = useTranslation();
  const { stockCode, stockName, shares, changeShares } = holding;
  const change = shareChangeOf(holding);
  const tileIcon = CHANGE_ICONS[change ?? 'same'];
  return (
    <Card onPress={() => openStock(stockCode)}>
      <ItemLine tileIcon={tileIcon} title={stockName} detail={stockCode}>
        {change && <Tag tone={tileIcon.tone} label={t(`institutions.change.${change}`)} />}
      </ItemLine>
      <FactStrip
        facts={[
          { label: t('institutions.shares'), text: formatWhole(shares) },
          changeShares !== null && {
            label: t('institutions.sinceLast'),
            text: formatWholeChange(changeShares),
            tone: tileIcon.tone,
          },
        ]}
      />
    </Card>
  );
}

export function InstitutionHoldings({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const within = ({ holdings }: Institution, change: typeof view): InstitutionHolding[] =>
    holdings.filter((holding) => change === 'all' || shareChangeOf(holding) === change);
  const datesOf = ({ reportDate, priorDate }: Institution): string => {
    if (reportDate === null) return t('institutions.noReport');
    return priorDate === null
      ? t('institutions.firstReport', { reportDate })
      : t('institutions.against', { reportDate, priorDate });
  };
  return (
    <DataFrame
      source={useInstitution(id)}
      skeleton={LIST_SKELETON}
      rows={{
        of: (institution) => within(institution, view),
        keyOf: ({ stockCode }) => stockCode,
        render: (holding) => <SharesCard holding={holding} />,
      }}
    >
      {(institution) => (
        <>
          <SubjectTitle title={institution.name} detail={datesOf(institution)} />
          {institution.priorDate !== null && (
            <Choice
              look="chips"
              label={t('institutions.sinceLast')}
              options={VIEWS}
              labelOf={(change) => `${t(`institutions.change.${change}`)} ${within(institution, change).length}`}
              value={view}
              onChange={setView}
            />
          )}
          {view !== 'all' && within(institution, view).length === 0 && (
            <Text tone="supporting">{t('institutions.noneOfKind')}</Text>
          )}
        </>
      )}
    </DataFrame>
  );
}
