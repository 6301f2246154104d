import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhole, formatWholeChange } from '@/core/format';
import {
  SHARE_CHANGES,
  shareChangeOf,
  type Institution,
  type InstitutionHolding,
  type ShareChange,
} from '@/core/research/institution';
import { useInstitution } from '@/hooks/useInstitutions';
import { DataFrame } from '../frame/DataFrame';
import { openStock } from '../links';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { FactStrip } from '../ui/Facts';
import type { Emblem } from '../ui/IconTile';
import { ItemLine } from '../ui/ItemLine';
import { LIST_BONES } from '../ui/Skeleton';
import { SubjectTitle } from '../ui/SubjectTitle';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const VIEWS = ['all', ...SHARE_CHANGES] as const;

const EMBLEMS: Record<ShareChange | 'same', Emblem> = {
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
  const emblem = EMBLEMS[change ?? 'same'];
  return (
    <Card onPress={() => openStock(stockCode)}>
      <ItemLine emblem={emblem} title={stockName} detail={stockCode}>
        {change && <Tag tone={emblem.tone} label={t(`institutions.change.${change}`)} />}
      </ItemLine>
      <FactStrip
        facts={[
          { label: t('institutions.shares'), text: formatWhole(shares) },
          changeShares !== null && {
            label: t('institutions.sinceLast'),
            text: formatWholeChange(changeShares),
            tone: emblem.tone,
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
      bones={LIST_BONES}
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
