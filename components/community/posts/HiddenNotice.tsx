import type { ReactElement } from 'react';
import type { Hideable } from '@/core/community/post';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/common/useTranslation';

export function HiddenNotice({ status, hiddenReason: reason }: Hideable): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'visible') return null;
  const why = reason === null ? t('post.awaitsReview') : reason && t('writing.reason', { reason });
  return <Notice tone="warning" text={`${t('post.hidden')} ${why}`} />;
}
