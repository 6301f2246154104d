import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { Sheet } from '../onDemand';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  isDangerous?: boolean;
  /** Give the reason as its `detail`. */
  isDisabled?: boolean;
  /** In a sheet, this item opens another sheet in its place, so the menu must not close itself. */
  keepsOpen?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, detail, isDangerous, isDisabled, onPress }: MenuItem): ReactElement {
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} tone={isDangerous ? 'danger' : 'accent'} />
      <View style={styles.words}>
        <Text tone={isDangerous ? 'danger' : 'main'}>{label}</Text>
        {!!detail && (
          <Text kind="note" tone="supporting">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="faint" />
    </Touchable>
  );
}

/** Rows that each lead somewhere, on one card. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.menu}>{children}</Card>;
}

interface MenuSheetProps {
  title: string;
  /** One that does not apply can be left as false. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions, which closes when one is chosen. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const choose = (item: MenuItem): void => {
    if (!item.keepsOpen) onClose();
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Menu>{items.map((item) => item && <MenuRow key={item.label} {...item} onPress={() => choose(item)} />)}</Menu>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: size.control, paddingVertical: space.s },
  words: { flex: 1 },
});
