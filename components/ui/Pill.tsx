import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  /** What a screen reader says, when the label alone does not tell what a tap does. */
  spoken?: string;
  icon?: IconName;
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A small button for a secondary action. */
export function Pill({ label, spoken = label, icon, isOn = false, isDisabled, onPress }: PillProps): ReactElement {
  const { card, hairline, tints } = usePalette();
  const tone = isOn ? 'accent' : 'main';
  return (
    <Touchable aria-label={spoken} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: isOn ? tints.accent : card, borderColor: hairline }]}>
        {icon && <Icon name={icon} tone={tone} size="small" />}
        <Text kind="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

/** A screen's actions. Each row of them is stretched to the full width. */
export function PillGrid({ children }: { children: ReactNode }): ReactElement {
  return <PillRow>{Children.map(children, (pill) => pill && <View style={styles.cell}>{pill}</View>)}</PillRow>;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: size.border,
    borderRadius: radius.inner,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, marginVertical: -space.xs },
});
