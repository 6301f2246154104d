import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { fromLocalDate } from '@/core/common/dates';
import { formatWhole } from '@/core/common/format';
import { singleLine } from '@/core/community/text';
import { isBanned, type User } from '@/core/user/user';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { banText } from '@/locales/text/times';
import { LinkedText } from '../LinkedText';
import { Avatar } from './Avatar';
import { Credential } from './Credential';
import { RoleBadge } from './RoleBadge';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { FollowButton } from './FollowButton';

export function ProfileCard({ person, isMe }: { person: User<number>; isMe: boolean }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { id, displayName, role, bio, bannedUntil, createdAt, postCount = 0, followerCount = 0 } = person;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Avatar person={person} size="portrait" />
        <View style={styles.words}>
          <Text role="heading" kind="feature">
            {singleLine(displayName)}
          </Text>
          <TagRow>
            {role === 'investor' ? <Tag label={t('role.investor')} /> : <RoleBadge of={role} />}
            {isBanned(bannedUntil, nowMs) && <Tag tone="danger" label={banText(t, bannedUntil, nowMs)} />}
          </TagRow>
        </View>
      </View>
      <Credential of={person} />
      {!!bio && <LinkedText tone="supporting" text={bio} />}
      <FactStrip
        kind="row"
        facts={[
          { label: t('person.posts'), text: formatWhole(postCount) },
          { label: t('person.followers.title'), text: formatWhole(followerCount) },
          { label: t('person.since'), text: fromLocalDate(new Date(createdAt)) },
        ]}
      />
      {isMe ? (
        <PillRow>
          <Pill icon="edit-2" label={t('me.editProfile')} onPress={() => router.push('/account/profile')} />
          <Pill label={t('person.followers.title')} onPress={() => router.push('/account/followers')} />
          <Pill label={t('person.following.title')} onPress={() => router.push('/account/following')} />
        </PillRow>
      ) : (
        <FollowButton uid={id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, padding: space.l, borderRadius: radius.feature },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  words: { flex: 1, gap: space.xs },
});
