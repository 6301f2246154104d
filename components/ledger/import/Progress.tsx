import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Bar } from '@/components/ui/figures/Bar';
import { Text } from '../../ui/Text';

/** A step under way. One that cannot be counted has no bar. */
export function Progress({
  label,
  done = 0,
  total = 0,
}: {
  label: string;
  done?: number;
  total?: number;
}): ReactElement {
  const { accent } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.step}>
      <View style={styles.line}>
        <ActivityIndicator aria-hidden color={accent} />
        <Text kind="note" tone="supporting" style={styles.label}>
          {label}
        </Text>
      </View>
      {total > 0 && <Bar share={done / total} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { flex: 1 },
});
