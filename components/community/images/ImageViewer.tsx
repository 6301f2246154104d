import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/scales';
import { mayBeTransparent, PHOTO_BACKGROUND, photoUri } from '@/core/community/photos';
import type { ImageDoc } from '@/core/community/post';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useImageDoc } from '@/hooks/community/usePosts';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  paths: string[];
  index: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

export function ImageViewer({ paths, index, onMove, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const source = useImageDoc<ImageDoc>(paths[index]);
  const title = t('photo.place', { number: index + 1, total: paths.length });
  const step = (by: number): void => onMove((index + by + paths.length) % paths.length);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[styles.viewer, { backgroundColor: usePalette().page, paddingTop: top, paddingBottom: bottom }]}
      >
        <View style={styles.bar}>
          <Text role="heading" kind="section">
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        {source.data ? (
          <View style={[styles.viewer, mayBeTransparent(source.data.jpeg) && styles.paper]}>
            <ZoomableImage key={index} uri={photoUri(source.data.jpeg)} label={title} onSwipe={step} />
          </View>
        ) : (
          <View style={styles.waiting}>
            <DataPlaceholder source={source} skeleton={['chart']} />
          </View>
        )}
        {paths.length > 1 && (
          <View style={styles.bar}>
            <IconButton icon="chevron-left" label={t('photo.previous')} onPress={() => step(-1)} />
            <IconButton icon="chevron-right" label={t('photo.next')} onPress={() => step(1)} />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  paper: { backgroundColor: PHOTO_BACKGROUND },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.gutter },
  waiting: { flex: 1, justifyContent: 'center', padding: space.gutter },
});
