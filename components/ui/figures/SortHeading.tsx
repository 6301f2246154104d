import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/scales';
import { orderAfterTap, type SortOrder } from '@/core/common/collections/sortOrder';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SortHeadingProps<Key extends string> {
  by: Key;
  label: string;
  order: SortOrder<Key>;
  onChange: (order: SortOrder<Key>) => void;
  align?: 'right';
  style?: StyleProp<ViewStyle>;
}

/** A column's heading, which sorts the list by that column. */
export function SortHeading<Key extends string>({
  by,
  label,
  order,
  onChange,
  align,
  style,
}: SortHeadingProps<Key>): ReactElement {
  const { t } = useTranslation();
  const isSorted = order.by === by;
  const state = isSorted ? (order.isDescending ? 'descending' : 'ascending') : 'unsorted';
  return (
    <Touchable
      aria-label={t(`sort.${state}`, { label })}
      onPress={() => onChange(orderAfterTap(order, by))}
      style={[styles.heading, align === 'right' && styles.right, style]}
    >
      <Text
        kind="tag"
        tone={isSorted ? 'accent' : 'supporting'}
        align={align}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {isSorted && <Icon name={order.isDescending ? 'arrow-down' : 'arrow-up'} tone="accent" size="small" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.hair },
  right: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
