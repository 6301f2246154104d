import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

function Bubble({ type, text1 }: ToastConfigParams<unknown>): ReactElement {
  const { panel, good, danger } = usePalette();
  return (
    <View
      role="status"
      style={[styles.bubble, { backgroundColor: panel, borderColor: type === 'error' ? danger : good }]}
    >
      {type === 'error' ? <Icon name="alert-circle" tone="danger" /> : <Icon name="check-circle" tone="good" />}
      <Text kind="label" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const bubble: ToastConfig[string] = (params) => params.isVisible && <Bubble {...params} />;
const CONFIG: ToastConfig = { success: bubble, error: bubble };

/** Sits above the tab bar and any pinned buttons, and lets taps through. */
export function Toasts(): ReactElement {
  return (
    <Toast config={CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + size.row + space.gutter} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderWidth: size.border,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
