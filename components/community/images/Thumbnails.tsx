import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { PHOTO_BACKGROUND, photoUri } from '@/core/community/photos';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface ThumbnailProps {
  jpeg: string | null | undefined;
  label: string;
  isRemovable?: boolean;
  onPress: () => void;
}

export function Thumbnail({ jpeg, label, isRemovable, onPress }: ThumbnailProps): ReactElement {
  const { hairline, card } = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      <View style={[styles.frame, { backgroundColor: hairline }]}>
        {jpeg ? (
          <Image aria-hidden source={{ uri: photoUri(jpeg) }} style={[StyleSheet.absoluteFill, styles.photo]} />
        ) : (
          <Icon name="image" tone="faint" />
        )}
        {isRemovable && (
          <View style={[styles.cross, { backgroundColor: card }]}>
            <Icon name="x" size="small" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function ThumbnailGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.hair },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.hair },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.inner },
  photo: { backgroundColor: PHOTO_BACKGROUND },
  cross: { position: 'absolute', top: space.xs, right: space.xs, padding: space.xs, borderRadius: radius.round },
});
