import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent, formatPoints, formatYuan, MISSING } from '@/core/format';
import { reportedWeightPct, type LookThrough } from '@/core/ledger/lookThrough';
import type { FundType } from '@/core/market/fund';
import { WHOLE_BP } from '@/core/portfolio/mix';
import type { LookThroughView } from '@/hooks/useLedgerAnalysis';
import { MixBar, MixLegend } from '../../charts/MixBar';
import { MethodsButton } from '../../frame/MethodsButton';
import { openStock } from '../../links';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EndFigure, FactList } from '../../ui/Facts';
import { ItemLine } from '../../ui/ItemLine';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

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
            emblem={{ icon: place + 1, tone: 'supporting' }}
            title={name}
            detail={[t('lookThrough.through', { count: fundCount }), ...reportDates].join(' · ')}
          >
            <EndFigure text={formatPercent(share)} label={formatYuan(valueFen)} />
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
