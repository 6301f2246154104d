import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { singleLine } from '@/core/community/text';
import type { LiveComment } from '@/core/learning/session';
import { useTranslation } from '@/hooks/common/useTranslation';
import { agoText } from '@/locales/text/times';
import { Avatar } from '@/components/community/people/Avatar';
import { RoleBadge } from '@/components/community/people/RoleBadge';
import { LinkedText } from '@/components/community/LinkedText';
import { TagRow } from '../../ui/Tag';
import { openPerson } from '../../links';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface CommentRowProps {
  comment: LiveComment<number>;
  nowMs: number;
  onMore: () => void;
}

export function CommentRow({ comment, nowMs, onMore }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId, authorName, authorRole = 'investor', text, at } = comment;
  return (
    <View style={styles.row}>
      <Touchable aria-label={authorName} onPress={() => openPerson(userId)}>
        <Avatar person={{ id: userId, displayName: authorName, avatarUrl: null }} />
      </Touchable>
      <View style={styles.words}>
        <TagRow>
          <Text kind="note" tone="supporting">
            {singleLine(authorName)}
          </Text>
          <RoleBadge of={authorRole} />
          <Text kind="fine" tone="faint">
            {agoText(t, at, nowMs)}
          </Text>
        </TagRow>
        <LinkedText text={singleLine(text)} />
      </View>
      <IconButton look="plain" icon="more-horizontal" label={t('content.more.comment')} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1, paddingVertical: space.hair },
});
