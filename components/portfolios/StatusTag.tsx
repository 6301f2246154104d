import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Tag } from '../ui/Tag';

export function audienceText(t: TFunction, { isPublic, followerCount }: PortfolioRecord): string {
  return isPublic ? t('portfolio.followers', { count: followerCount }) : t('publish.private.title');
}

export function StatusTag({ record: { status } }: { record: PortfolioRecord }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={status === 'live' ? 'accent' : 'warning'} label={t(`portfolio.status.${status}`)} />;
}
