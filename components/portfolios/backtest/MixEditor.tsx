import { useState, type ReactElement } from 'react';
import { SLICE_COLOURS } from '@/constants/palettes';
import { formatPercent } from '@/core/common/format';
import {
  withEqualWeights,
  mixOfEntry,
  withFund,
  withoutFund,
  type WeightEntry,
} from '@/core/portfolios/backtest/backtestEntry';
import { mixError, MAX_FUNDS_IN_MIX, totalWeightBp, WHOLE_BP } from '@/core/portfolios/mix';
import { MixBar } from '@/components/charts/MixBar';
import { FundPicker } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { toast } from '@/lib/common/toast';
import { WeightRow } from './WeightRow';

interface MixEditorProps {
  weights: WeightEntry[];
  nameOf: (fundCode: string) => string;
  errorOf: (weight: WeightEntry) => string | undefined;
  onChange: (weights: WeightEntry[]) => void;
}

export function MixEditor({ weights, nameOf, errorOf, onChange }: MixEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const mix = mixOfEntry(weights);

  function add({ code }: { code: string }): void {
    if (weights.some((weight) => weight.fundCode === code)) toast(t('backtestError.repeatedFund', { code }), 'error');
    else onChange(withFund(weights, code));
  }

  return (
    <>
      <SectionTitle title={t('backtest.funds')}>
        {weights.length > 1 && (
          <Button look="plain" label={t('backtest.splitEvenly')} onPress={() => onChange(withEqualWeights(weights))} />
        )}
      </SectionTitle>
      <Card>
        {weights.map((weight, index) => (
          <WeightRow
            key={weight.fundCode}
            weight={weight}
            name={nameOf(weight.fundCode)}
            colour={SLICE_COLOURS[index]}
            error={errorOf(weight)}
            onChange={(percent) => onChange(weights.map((each) => (each === weight ? { ...each, percent } : each)))}
            onRemove={() => onChange(withoutFund(weights, weight.fundCode))}
          />
        ))}
        {weights.length === 0 ? (
          <Text tone="supporting">{t('backtest.noFundsYet')}</Text>
        ) : (
          <>
            <MixBar mix={mix} />
            <FactList
              facts={[
                {
                  label: t('backtest.total'),
                  text: formatPercent(totalWeightBp(mix) / WHOLE_BP),
                  tone: mixError(mix) ? 'warning' : 'accent',
                },
              ]}
            />
          </>
        )}
        {weights.length < MAX_FUNDS_IN_MIX ? (
          <Button look="outlined" icon="plus" label={t('backtest.addFund')} onPress={() => setIsPicking(true)} />
        ) : (
          <Text kind="note" tone="faint">
            {t('backtest.full')}
          </Text>
        )}
      </Card>
      {isPicking && <FundPicker onPick={add} onClose={() => setIsPicking(false)} />}
    </>
  );
}
