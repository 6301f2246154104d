import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatUnits } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { largestDrift } from '@/core/ledger/target/drift';
import type { Obstacle, Suggestion } from '@/core/ledger/target/suggestion';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { TargetView } from '@/hooks/ledger/useAccountTarget';
import { TRADE_MODES, type SuggestionForm } from '@/hooks/ledger/useSuggestion';
import { pointsText } from '@/components/portfolios/figures';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { Choice } from '@/components/ui/forms/Choice';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { SuggestedTradeRow } from './SuggestedTradeRow';

function obstacleText(t: TFunction, obstacle: Obstacle, name: string): string {
  if (obstacle.kind !== 'locked') return t(`target.obstacle.${obstacle.kind}`, { name });
  return t('target.obstacle.locked', {
    name,
    units: formatUnits(obstacle.unitsE2),
    date: isoDate(obstacle.firstUnlockDay),
  });
}

function NoTrades({ suggestion, mode }: { suggestion: Suggestion; mode: SuggestionForm['mode'] }): ReactElement {
  const { t } = useTranslation();
  if (mode === 'buyOnly' || largestDrift(suggestion.driftsAfter) === null)
    return <Notice tone="information" text={t('target.needsCash')} />;
  if (suggestion.obstacles.length > 0) return <Notice tone="information" text={t('target.nothingPossible')} />;
  return <Notice tone="good" text={t('target.onTarget')} />;
}

function TradeList({ view, suggestion }: { view: TargetView; suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const { trades, leftOverFen, driftsAfter } = suggestion;
  const { currency, dealingDay } = view.projection;
  return (
    <>
      <Card>
        {trades.map((trade) => (
          <SuggestedTradeRow key={trade.market.fund.code} trade={trade} />
        ))}
      </Card>
      <Card>
        <FactList
          facts={[
            {
              label: t('target.fees'),
              text: formatMoney(
                sum(trades, ({ feeFen }) => feeFen),
                currency,
              ),
            },
            leftOverFen > 0 && { label: t('target.leftOver'), text: formatMoney(leftOverFen, currency) },
            { label: t('target.driftAfter'), text: pointsText(t, largestDrift(driftsAfter)) },
          ]}
        />
        <FinePrint>{t('target.note', { date: isoDate(dealingDay) })}</FinePrint>
      </Card>
    </>
  );
}

export function SuggestedTrades({ view, form }: { view: TargetView; form: SuggestionForm }): ReactElement {
  const { t } = useTranslation();
  const { suggestion, mode, change } = form;
  return (
    <>
      <SectionTitle title={t('target.trades')} />
      <Choice
        label={t('target.trades')}
        options={TRADE_MODES}
        labelOf={(option) => t(`target.mode.${option}`)}
        value={mode}
        onChange={(option) => change({ mode: option })}
      />
      <TextField
        inputMode="decimal"
        label={t('target.newCash')}
        placeholder={formatMoney(0, view.projection.currency)}
        error={form.cashError}
        value={form.newCash}
        onChangeText={(newCash) => change({ newCash })}
      />
      {suggestion?.obstacles.map((obstacle) => (
        <Notice
          key={obstacle.fundCode}
          tone="warning"
          text={obstacleText(t, obstacle, view.nameOf(obstacle.fundCode))}
        />
      ))}
      {suggestion &&
        (suggestion.trades.length > 0 ? (
          <TradeList view={view} suggestion={suggestion} />
        ) : (
          <NoTrades suggestion={suggestion} mode={mode} />
        ))}
    </>
  );
}
