import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, size } from '@/constants/scales';
import { pressFeedback } from '@/lib/common/device/haptics';
import { useMotion } from '@/stores/common/motion';
import { recordTap } from '@/stores/common/tapShield';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that shows and feels its press. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={(event?: GestureResponderEvent) => {
        recordTap(event?.nativeEvent);
        pressFeedback();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !useMotion.getState().isReduced && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
