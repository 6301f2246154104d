import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { Post } from '@/core/community/post';
import { singleLine } from '@/core/community/text';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { agoText } from '@/locales/text/times';
import { openPost } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Tag, TagRow } from '@/components/ui/Tag';
import { FinePrint, Text } from '@/components/ui/Text';
import { EvidenceTag } from '../evidence/EvidenceTag';

/** A post in a few lines. It leaves out the author and the images, which would each cost a read. */
export function PostPreview({
  post,
  onPress = () => openPost(post.id),
}: {
  post: Post<number>;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, text, evidence, corrections, likeCount, replyCount, createdAt } = post;
  const details = [
    agoText(t, createdAt, useNow()),
    likeCount > 0 && t('post.likes', { count: likeCount }),
    replyCount > 0 && t('reply.count', { count: replyCount }),
  ];
  return (
    <Card onPress={onPress} style={styles.card}>
      {!!title && <Text kind="row">{singleLine(title)}</Text>}
      <Text tone={title ? 'supporting' : 'main'} numberOfLines={2}>
        {singleLine(text) || t('post.photosOnly')}
      </Text>
      <TagRow>
        {evidence && <EvidenceTag evidence={evidence} />}
        {corrections && <Tag tone="information" label={t('correction.tag')} />}
        <FinePrint>{details.filter(Boolean).join(' · ')}</FinePrint>
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
});
