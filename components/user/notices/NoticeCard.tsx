import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Notice } from '@/core/user/notices/notice';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { noticeText } from '@/locales/text/notices';
import { agoText } from '@/locales/text/times';
import { RoleBadge } from '@/components/community/people/RoleBadge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { NOTICE_ICONS } from './icons';

interface NoticeCardProps {
  notice: Notice<number>;
  onOpen: (href: string) => void;
}

export function NoticeCard({ notice: { news: payload, isRead, at }, onOpen }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { title, body, href } = noticeText(t, payload);
  return (
    <Card onPress={() => onOpen(href)} style={styles.card}>
      <IconTile {...NOTICE_ICONS[payload.kind]} {...(isRead && { tone: 'supporting' })} />
      <View style={styles.words}>
        <Text kind="row">{title}</Text>
        <Text tone="supporting">{body}</Text>
        <View style={styles.foot}>
          {payload.kind === 'reply' && payload.from && <RoleBadge of={payload.from.role} />}
          <Text kind="fine" tone="faint" style={styles.time}>
            {agoText(t, at, nowMs)}
          </Text>
          {!isRead && <Tag tone="accent" label={t('inbox.unread')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xs },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  time: { flexGrow: 1 },
});
