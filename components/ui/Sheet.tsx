import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the screen's height, for content that scrolls by itself. Otherwise it is as tall as its content. */
  isTall?: boolean;
  /** With a tall sheet: stays at its foot, and the content scrolls above it. */
  footer?: ReactNode;
  children: ReactNode;
}

const TALL = ['94%'];
const TIMING = { duration: motion.usualMs };

// The library's own parts announce themselves in English, and as sliders. The close button serves screen readers.
const HIDDEN_FROM_SCREEN_READERS = { accessible: false, accessibilityRole: 'none', accessibilityLabel: '' } as const;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...HIDDEN_FROM_SCREEN_READERS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { page, hairline } = usePalette();
  return <View style={[style, styles.background, { backgroundColor: page, borderColor: hairline }]} />;
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: usePalette().faint }]} />;
}

/** Open for as long as it is rendered. The system's modal gives it the back button, Escape and a focus trap. */
export function Sheet({ title, onClose, isTall = false, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" kind="section" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* It takes the first focus, or a browser would scroll after a control that is still sliding in. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.column}>
        <BottomSheet
          {...HIDDEN_FROM_SCREEN_READERS}
          snapPoints={isTall ? TALL : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + space.gutter}
          animationConfigs={TIMING}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          {isTall ? (
            <View style={[styles.content, styles.tall, { paddingBottom: insets.bottom + (footer ? space.m : 0) }]}>
              {heading}
              {footer ? (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
              ) : (
                children
              )}
              {footer}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + space.section }]}>
                {heading}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.border,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: size.tile,
    height: space.xs,
    marginVertical: space.m,
    borderRadius: radius.round,
  },
  content: { gap: space.gutter, paddingHorizontal: space.gutter },
  tall: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  title: { flex: 1 },
});
