import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Purchase } from '@/core/learning/purchase';
import { useTranslation } from '@/hooks/common/useTranslation';
import { localDateTime } from '@/locales/text/times';
import { Tag } from '../../ui/Tag';
import { MediaCard } from '../MediaCard';
import { PurchaseTag } from './PurchaseTag';

export function PurchaseCard({ purchase }: { purchase: Purchase<number> }): ReactElement {
  const { t } = useTranslation();
  const tags = (
    <>
      <PurchaseTag state={purchase.state} />
      {purchase.environment === 'test' && <Tag tone="information" label={t('purchases.test')} />}
    </>
  );
  return (
    <MediaCard
      cover={{ icon: 'award', tone: 'paid' }}
      tags={tags}
      title={purchase.courseTitle}
      details={[localDateTime(purchase.at)]}
      onPress={() => router.push(`/courses/${purchase.courseId}`)}
    />
  );
}
