import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { isoDate, type EpochDay } from '@/core/common/dates';
import { formatMoney, formatPercent, formatPercentChange } from '@/core/common/format';
import { E2 } from '@/core/common/money';
import { CARD_FIGURES, type EvidenceCard } from '@/core/community/evidence/card';
import type { Evidence } from '@/core/community/evidence/evidence';
import { lastValueOf, type Curve } from '@/core/market/growth';
import { unpackCurve } from '@/core/market/packedCurve';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Legend } from '@/components/charts/Legend';
import { COMPARED_TONES } from '@/components/funds/compare/tones';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { percentChange, type Fact } from '@/components/ui/figures/figures';
import { Icon } from '@/components/ui/Icon';
import { FinePrint, Text } from '@/components/ui/Text';
import { EvidenceChart } from './EvidenceChart';
import { EvidenceTag } from './EvidenceTag';

interface EvidencePanelProps {
  evidence: Evidence;
  card: EvidenceCard;
  onPress?: () => void;
}

/** Funds' latest NAVs can be a holiday apart. A line that is shorter than that covers another period, and says so. */
const MAX_SPAN_GAP_DAYS = 10;

function datesOf(days: readonly EpochDay[]): { from: string; to: string } {
  return { from: isoDate(Math.min(...days)), to: isoDate(Math.max(...days)) };
}

function inputsText(t: TFunction, evidence: Evidence, { currency }: EvidenceCard, days: readonly EpochDay[]): string {
  if (days.length === 0) return t('evidence.notStarted');
  const dates = datesOf(days);
  if (evidence.kind === 'backtest') return t(`backtest.settings.${evidence.rebalance}`, dates);
  if (evidence.kind !== 'dca') return t('evidence.dates', dates);
  const plan = t(`dca.plan.${evidence.every}`, { ...dates, amount: formatMoney(evidence.amountFen, currency) });
  return evidence.indexCode === null ? plan : `${plan} · ${t('evidence.byValuation', { index: evidence.indexCode })}`;
}

function factsOf(t: TFunction, { figures }: EvidenceCard): Fact[] {
  return CARD_FIGURES.flatMap((name) => {
    const value = figures[name];
    if (value === undefined) return [];
    return {
      label: t(`evidence.figure.${name}`),
      ...(name === 'maxDrawdown' ? { text: formatPercent(value) } : percentChange(value)),
    };
  });
}

function comparedReturnText(t: TFunction, curve: Curve, allDays: readonly EpochDay[]): string {
  const spanOf = (days: readonly EpochDay[]): number => Math.max(...days) - Math.min(...days);
  const figure = formatPercentChange(lastValueOf(curve));
  const isShorter = spanOf(allDays) - spanOf(curve.days) > MAX_SPAN_GAP_DAYS;
  return isShorter ? `${figure} (${t('evidence.dates', datesOf(curve.days))})` : figure;
}

/** An evidence card: what kind of result it is, its inputs, its curve and its figures. */
export function EvidencePanel({ evidence, card, onPress }: EvidencePanelProps): ReactElement {
  const { t } = useTranslation();
  const { panel, hairline } = usePalette();
  const { title, lines, mix, feedLabel } = card;
  const curves = useMemo(() => lines.map(({ curve }) => unpackCurve(curve)), [lines]);
  const days = curves.flatMap((curve) => curve.days);
  return (
    <Card onPress={onPress} style={[styles.panel, { backgroundColor: panel, borderColor: hairline }]}>
      <View style={styles.top}>
        <EvidenceTag evidence={evidence} />
        {onPress && <Icon name="chevron-right" tone="faint" />}
      </View>
      <View style={styles.words}>
        {title !== '' && <Text kind="label">{title}</Text>}
        {mix.length > 0 && (
          <Text kind="note">{mix.map(({ name, weightBp }) => `${name} ${weightBp / E2}%`).join(' · ')}</Text>
        )}
        <Text kind="fine" tone="supporting">
          {inputsText(t, evidence, card, days)}
        </Text>
      </View>
      {days.length > curves.length && <EvidenceChart curves={curves} />}
      {lines[0].name === '' ? (
        <FactStrip kind="row" facts={factsOf(t, card)} />
      ) : (
        <Legend
          entries={lines.map(({ name }, place) => ({
            label: name,
            tone: COMPARED_TONES[place],
            text: comparedReturnText(t, curves[place], days),
          }))}
        />
      )}
      <FinePrint>{[t('evidence.source'), feedLabel].filter(Boolean).join(' · ')}</FinePrint>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.m, borderWidth: size.border, borderRadius: radius.control },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { gap: space.hair },
});
