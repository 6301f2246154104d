import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import type { WeightEntry } from '@/core/portfolios/backtest/backtestEntry';
import { Dot } from '@/components/charts/Dot';
import { ErrorText } from '@/components/ui/forms/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/forms/Input';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

interface WeightRowProps {
  weight: WeightEntry;
  name: string;
  colour: string;
  error: string | undefined;
  onChange: (percent: string) => void;
  onRemove: () => void;
}

export function WeightRow({ weight, name, colour, error, onChange, onRemove }: WeightRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={styles.fund}>
          <Text kind="label">{name}</Text>
          <View style={styles.code}>
            <Dot colour={colour} />
            <Text kind="note" tone="supporting">
              {weight.fundCode}
            </Text>
          </View>
        </View>
        <View style={styles.input}>
          <Input
            label={t('backtest.weightOf', { name })}
            value={weight.percent}
            onChangeText={onChange}
            isWrong={error !== undefined}
            inputMode="decimal"
            selectTextOnFocus
            after={<Text tone="supporting">%</Text>}
          />
        </View>
        <IconButton look="plain" icon="x" label={t('common.remove', { name })} onPress={onRemove} />
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
  fund: { flex: 1, gap: space.hair, paddingRight: space.s },
  code: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: { width: size.shortInput },
});
