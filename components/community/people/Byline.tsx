import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePerson } from '@/hooks/community/usePerson';
import { agoText } from '@/locales/text/times';
import { openPerson } from '@/components/links';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Avatar } from './Avatar';
import { RoleBadge } from './RoleBadge';

interface BylineProps {
  uid: string;
  atMs?: number;
  detail?: string;
  /** Marks a reply by the author of its post. */
  isPostAuthor?: boolean;
  /** Shown at the line's end. */
  children?: ReactNode;
}

/** Who wrote something, and when. It opens their profile. */
export function Byline({ uid, atMs, detail, isPostAuthor, children }: BylineProps): ReactElement {
  const { t } = useTranslation();
  const person = usePerson(uid).data;
  const nowMs = useNow();
  const subtitle = [atMs !== undefined && agoText(t, atMs, nowMs), detail].filter(Boolean).join(' · ');
  const author = (
    <>
      <Avatar person={person} />
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text kind="label" tone={person ? 'main' : 'supporting'} numberOfLines={1} style={styles.name}>
            {person === null ? t('person.deleted') : (person?.displayName ?? '…')}
          </Text>
          {person && <RoleBadge of={person.role} />}
          {isPostAuthor && <Tag label={t('reply.author')} />}
        </View>
        {subtitle !== '' && (
          <Text kind="fine" tone="faint" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.line}>
      {person ? (
        <Touchable onPress={() => openPerson(uid)} style={styles.author}>
          {author}
        </Touchable>
      ) : (
        <View style={styles.author}>{author}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, flexShrink: 1 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: size.target },
  words: { flex: 1, gap: space.hair },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  name: { flexShrink: 1 },
});
