import { useState, type ReactElement } from 'react';
import { formatPercent, formatPoints, formatMoney, MISSING } from '@/core/common/format';
import { reportedWeightPct, type LookThrough } from '@/core/ledger/reports/lookThrough';
import type { FundType } from '@/core/funds/fund';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LookThroughView } from '@/hooks/ledger/useLedgerAnalysis';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { openStock } from '@/components/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EndFigure, FactList } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const STOCKS_PER_STEP = 10;

function Stocks({ found: { stocks, coverage } }: { found: LookThrough }): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(STOCKS_PER_STEP);
  if (stocks.length === 0) return <Text tone="supporting">{t('lookThrough.noStocks')}</Text>;
  return (
    <Card>
      <Text kind="note" tone="supporting">
        {t('lookThrough.coverage', { count: stocks.length, share: formatPercent(coverage.share) })}
      </Text>
      {stocks.slice(0, count).map(({ code, name, fundCount, reportDates, share, valueFen }, place) => (
        <Touchable key={code} onPress={() => openStock(code)}>
          <ItemLine
            tileIcon={{ icon: place + 1, tone: 'supporting' }}
            title={name}
            detail={[t('lookThrough.through', { count: fundCount }), ...reportDates].join(' · ')}
          >
            <EndFigure text={formatPercent(share)} label={formatMoney(valueFen)} />
          </ItemLine>
        </Touchable>
      ))}
      {count < stocks.length && (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('lookThrough.more')}
          onPress={() => setCount(count + STOCKS_PER_STEP)}
        />
      )}
    </Card>
  );
}

export function LookThroughReport({ found }: { found: LookThroughView }): ReactElement {
  const { t } = useTranslation();
  const mix = found.types.map(({ type, share }) => ({ fundCode: type, weight: share * WHOLE_BP }));
  return (
    <>
      <SectionTitle title={t('lookThrough.byType')} />
      <Card>
        <MixBar mix={mix} />
        <MixLegend mix={mix} nameOf={(type) => t(`fundType.${type as FundType}`)} />
      </Card>
      <SectionTitle title={t('lookThrough.stocks')} />
      <Stocks found={found} />
      <SectionTitle title={t('lookThrough.overlaps')} />
      {found.overlaps.length === 0 && <Text tone="supporting">{t('lookThrough.noOverlap')}</Text>}
      {found.overlaps.map(({ funds, weightPct, stockNames }) => (
        <Card key={funds.map(({ code }) => code).join()}>
          <Text kind="row">{funds.map(({ name }) => name).join('\n')}</Text>
          <FactList
            facts={[
              {
                label: t('lookThrough.shared', { count: stockNames.length }),
                text: formatPoints(weightPct),
                tone: 'warning',
              },
            ]}
          />
          <Text kind="note" tone="faint">
            {stockNames.join(' · ')}
          </Text>
        </Card>
      ))}
      <SectionTitle title={t('lookThrough.reports')} />
      <Card>
        <FactList
          facts={found.funds.map((fund) => ({
            label: `${fund.name} ${fund.code}`,
            ...(fund.stocks.length > 0
              ? {
                  text: formatPoints(reportedWeightPct(fund)),
                  note: t('stocks.reported', { date: fund.stocks[0].reportDate }),
                }
              : {
                  text: MISSING,
                  note: t(found.unreadCodes.includes(fund.code) ? 'lookThrough.unread' : 'lookThrough.noReport'),
                }),
          }))}
        />
      </Card>
      <MethodsButton topics={['lookThrough', 'overlap']} />
    </>
  );
}
