import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Notice } from '@/core/user/notices/notice';
import { useNow } from '@/hooks/common/useNow';
import { noticeText } from '@/locales/text/notices';
import { agoText } from '@/locales/text/times';
import { refreshAlertSubject } from '@/stores/user/alerts';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { NOTICE_ICONS } from './icons';

interface NoticeCardProps {
  notice: Notice<number>;
  onRead: () => void;
}

export function NoticeCard({ notice: { news: payload, isRead, at }, onRead }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { title, body, href } = noticeText(t, payload);
  function open(): void {
    if (!isRead) onRead();
    refreshAlertSubject(href);
    router.push(href);
  }
  return (
    <Card onPress={open} style={styles.card}>
      <IconTile {...NOTICE_ICONS[payload.kind]} {...(isRead && { tone: 'supporting' })} />
      <View style={styles.words}>
        <Text kind="row">{title}</Text>
        <Text tone="supporting">{body}</Text>
        <View style={styles.foot}>
          <Text kind="fine" tone="faint">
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
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
