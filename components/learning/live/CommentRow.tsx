import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { commentPath, type LiveComment } from '@/core/learning/session';
import { removeDoc } from '@/lib/writes';
import { agoText } from '@/locales/times';
import { actAs } from '@/stores/session';
import { Avatar } from '../../community/Avatar';
import { ContentMenu } from '../../community/ContentMenu';
import { openPerson } from '../../links';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function CommentRow({ comment, nowMs }: { comment: LiveComment<number>; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { userId, authorName, text, at } = comment;
  const path = commentPath(comment);
  return (
    <View style={styles.row}>
      <Touchable aria-label={authorName} onPress={() => openPerson(userId)}>
        <Avatar person={{ id: userId, displayName: authorName, avatarUrl: null }} />
      </Touchable>
      <View style={styles.words}>
        <Text kind="note" tone="supporting">{`${authorName} · ${agoText(t, at, nowMs)}`}</Text>
        <Text>{text}</Text>
      </View>
      <ContentMenu
        target={{ kind: 'comment', path, authorId: userId }}
        onDelete={(account) => actAs(account, () => removeDoc(path))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1, paddingVertical: space.hair },
});
