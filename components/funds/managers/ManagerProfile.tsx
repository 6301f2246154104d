import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhole, MISSING } from '@/core/common/format';
import type { ManagedFund } from '@/core/funds/managers/manager';
import { useManagers, type Managers } from '@/hooks/funds/useManagers';
import { yearsText } from '@/locales/text/figures';
import { ComparePill } from '../compare/ComparePill';
import { DataFrame } from '@/components/frame/DataFrame';
import { FundCard } from '../FundRow';
import { Radar } from '../scores/Radar';
import { Scorecard } from '../scores/Scorecard';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag, TagRow } from '@/components/ui/Tag';
import { ManagerChart } from './ManagerChart';
import { MANAGER_ICON } from './ManagerRow';

function TenureCard({ fund }: { fund: ManagedFund }): ReactElement {
  const { t } = useTranslation();
  const { from, to, isCurrent } = fund;
  const dated = isCurrent || to === null ? t('manager.since', { from }) : `${from} – ${to}`;
  return (
    <FundCard fund={fund}>
      <TagRow>
        <Tag tone={isCurrent ? 'accent' : 'supporting'} label={t(isCurrent ? 'manager.current' : 'manager.former')} />
        <Tag label={from === null ? t('manager.undated') : dated} />
      </TagRow>
    </FundCard>
  );
}

function Overview(data: Managers): ReactElement {
  const { t } = useTranslation();
  const [manager] = data.managers;
  const { name, company, score, subScores, tenureYears, fundCount, funds } = manager;
  const facts = [
    { label: t('manager.tenure'), text: yearsText(t, tenureYears) },
    { label: t('manager.fundsNow'), text: formatWhole(fundCount) },
    { label: t('manager.fundsEver'), text: formatWhole(new Set(funds.map((fund) => fund.code)).size) },
  ];
  return (
    <>
      <Card>
        <ItemLine tileIcon={MANAGER_ICON} title={name} detail={company ?? MISSING}>
          <ComparePill kind="managers" item={manager} />
        </ItemLine>
        <FactStrip kind="section" facts={facts} />
      </Card>
      <Scorecard
        of="managerScore"
        score={score}
        parts={subScores}
        basis={t(score === null ? 'manager.unrated' : 'manager.rated')}
      >
        {subScores && <Radar shapes={[{ parts: subScores, tone: 'accent' }]} />}
      </Scorecard>
      <SectionTitle title={t('manager.record')} />
      <ManagerChart {...data} />
      {funds.length > 0 && <SectionTitle title={t('manager.funds')} />}
    </>
  );
}

export function ManagerProfile({ id }: { id: string }): ReactElement {
  return (
    <DataFrame
      source={useManagers([id])}
      skeleton={['card', 'line', 'chart']}
      rows={{
        of: ({ managers }) => managers[0].funds,
        keyOf: ({ code, from }) => `${code} ${from}`,
        render: (fund) => <TenureCard fund={fund} />,
      }}
    >
      {(data) => <Overview {...data} />}
    </DataFrame>
  );
}
