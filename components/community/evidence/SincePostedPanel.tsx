import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { isoDate } from '@/core/common/dates';
import type { Evidence } from '@/core/community/evidence/evidence';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSincePosted } from '@/hooks/community/useEvidence';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { FactList, FactStrip } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { FinePrint, Text } from '@/components/ui/Text';

interface SincePostedProps {
  evidence: Evidence;
  postedAtMs: number;
}

function Figures({ evidence, postedAtMs }: SincePostedProps): ReactElement {
  const { t } = useTranslation();
  const source = useSincePosted(evidence, postedAtMs);
  if (source.data === undefined) return <DataPlaceholder source={source} skeleton={['line']} />;
  if (source.data === null) return <FinePrint>{t('evidence.since.waiting')}</FinePrint>;
  const { firstDay, lastDay, returns, afterFees, names } = source.data;
  return (
    <>
      {returns.length > 1 ? (
        <FactList facts={returns.map((each, place) => ({ label: names[place], ...percentChange(each) }))} />
      ) : (
        <FactStrip
          kind="row"
          facts={[
            { label: t('evidence.figure.return'), ...percentChange(returns[0]) },
            afterFees !== undefined && { label: t('evidence.figure.afterFees'), ...percentChange(afterFees) },
          ]}
        />
      )}
      <FinePrint>{t('evidence.since.dates', { from: isoDate(firstDay), to: isoDate(lastDay) })}</FinePrint>
    </>
  );
}

export function SincePostedPanel(props: SincePostedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.panel, { borderColor: usePalette().accent }]}>
      <Text role="heading" kind="label" tone="accent">
        {t('evidence.since.title')}
      </Text>
      <Figures {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.m, borderWidth: size.border, borderRadius: radius.control },
});
