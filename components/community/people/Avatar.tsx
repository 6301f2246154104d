import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, size as sizes } from '@/constants/scales';
import { sum } from '@/core/common/math/sum';
import { PHOTO_BACKGROUND } from '@/core/community/photos';
import type { User } from '@/core/user/user';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface AvatarProps {
  /** Null for a deleted user, and undefined for one who is not known yet. */
  person: Pick<User<never>, 'id' | 'displayName' | 'avatarUrl'> | null | undefined;
  size?: keyof typeof LETTER_KINDS;
}

const TONES = ['accent', 'information', 'warning', 'paid'] as const;
const LETTER_KINDS = { tile: 'row', avatar: 'feature', portrait: 'title' } as const;

export function Avatar({ person, size = 'tile' }: AvatarProps): ReactElement {
  const { card, tints } = usePalette();
  const tone = person ? TONES[sum([...person.id], (letter) => letter.charCodeAt(0)) % TONES.length] : 'supporting';
  const [initial] = person?.displayName.trim().toUpperCase() ?? '';
  return (
    <View aria-hidden style={[styles.round, { width: sizes[size], height: sizes[size], backgroundColor: card }]}>
      {person?.avatarUrl ? (
        <Image source={{ uri: person.avatarUrl }} style={[styles.face, { backgroundColor: PHOTO_BACKGROUND }]} />
      ) : (
        <View style={[styles.face, { backgroundColor: tints[tone] }]}>
          {initial ? (
            <Text kind={LETTER_KINDS[size]} tone={tone} allowFontScaling={false}>
              {initial}
            </Text>
          ) : (
            <Icon name="user" tone={tone} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { overflow: 'hidden', borderRadius: radius.round },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
