import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SortHeading } from '@/components/ui/figures/SortHeading';
import { space } from '@/constants/scales';
import type { HoldingOrder } from '@/core/ledger/reports/holdingList';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSettings } from '@/stores/user/settings';

export function HoldingHeadings({ order }: { order: HoldingOrder }): ReactElement {
  const { t } = useTranslation();
  const sortsBy = (by: HoldingOrder['by']): ComponentProps<typeof SortHeading<HoldingOrder['by']>> => ({
    by,
    order,
    label: t(`ledger.column.${by}`),
    onChange: (holdingOrder) => useSettings.setState({ holdingOrder }),
  });
  return (
    <View role="toolbar" aria-label={t('ledger.holdings')} style={[holdingColumns.row, styles.headings]}>
      <View style={[holdingColumns.value, holdingColumns.valueAndWeight]}>
        <SortHeading {...sortsBy('value')} />
        <SortHeading {...sortsBy('weight')} align="right" />
      </View>
      <SortHeading {...sortsBy('day')} align="right" style={holdingColumns.day} />
      <SortHeading {...sortsBy('return')} align="right" style={holdingColumns.return} />
    </View>
  );
}

/** Shared with the rows, so that each figure stands under its heading. */
export const holdingColumns = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  value: { flex: 8 },
  valueAndWeight: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  day: { flex: 6 },
  return: { flex: 5 },
});

const styles = StyleSheet.create({
  headings: { marginTop: -space.m, marginBottom: -space.gutter, paddingHorizontal: space.m },
});
