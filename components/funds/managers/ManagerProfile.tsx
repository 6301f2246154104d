import type { ReactElement } from 'react';
import { formatWhole, MISSING } from '@/core/common/format';
import { excessOf } from '@/core/funds/analysis/excess';
import type { ManagedFund } from '@/core/funds/managers/manager';
import { tenureKey, type TenureReturn } from '@/core/funds/managers/tenureReturns';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useManagers, type Managers } from '@/hooks/funds/useManagers';
import { sizeText, yearsText } from '@/locales/text/figures';
import { ComparePill } from '../compare/ComparePill';
import { ManagerCommunity } from '@/components/community/discovery/ManagerCommunity';
import { DataFrame } from '@/components/frame/DataFrame';
import { FundCard } from '../FundRow';
import { Radar } from '../scores/Radar';
import { Scorecard } from '../scores/Scorecard';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag, TagRow } from '@/components/ui/Tag';
import { FinePrint } from '@/components/ui/Text';
import { ManagerChart } from './ManagerChart';
import { MANAGER_ICON } from './ManagerRow';

function TenureCard({ fund, returns }: { fund: ManagedFund; returns: TenureReturn | undefined }): ReactElement {
  const { t } = useTranslation();
  const { from, to, isCurrent } = fund;
  const dated = isCurrent || to === null ? t('manager.since', { from }) : `${from} – ${to}`;
  return (
    <FundCard fund={fund}>
      <TagRow>
        <Tag tone={isCurrent ? 'accent' : 'supporting'} label={t(isCurrent ? 'manager.current' : 'manager.former')} />
        <Tag label={from === null ? t('manager.undated') : dated} />
      </TagRow>
      {returns && (
        <FactStrip
          facts={[
            { label: t('manager.tenureReturn'), ...percentChange(returns.fund) },
            { label: t('fund.peerAverage'), ...percentChange(returns.peers) },
            { label: t('fund.excess'), ...percentChange(excessOf(returns.fund, returns.peers)) },
          ]}
        />
      )}
      {returns?.since && <FinePrint>{t('manager.navsSince', { date: returns.since })}</FinePrint>}
    </FundCard>
  );
}

function Overview(data: Managers): ReactElement {
  const { t } = useTranslation();
  const [manager] = data.managers;
  const { name, company, score, subScores, tenureYears, sizeBn, fundCount, funds } = manager;
  const facts = [
    { label: t('manager.tenure'), text: yearsText(t, tenureYears) },
    { label: t('manager.fundsNow'), text: formatWhole(fundCount) },
    { label: t('manager.size'), text: sizeText(t, sizeBn) },
  ];
  return (
    <>
      <Card>
        <ItemLine tileIcon={MANAGER_ICON} title={name} detail={company ?? MISSING}>
          <ComparePill kind="managers" item={manager} />
        </ItemLine>
        <FactStrip kind="row" facts={facts} />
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
      after={() => <ManagerCommunity id={id} />}
      rows={{
        of: ({ managers }) => managers[0].funds,
        keyOf: ({ code, from }) => `${code} ${from}`,
        render: (fund, { managers }) => (
          <TenureCard fund={fund} returns={managers[0].tenureReturns[tenureKey(fund.code, fund.from)]} />
        ),
      }}
    >
      {(data) => <Overview {...data} />}
    </DataFrame>
  );
}
