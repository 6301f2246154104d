import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { Tag } from '../ui/Tag';

export function StatusTags({ record: { status, isPublic, followerCount } }: { record: PortfolioRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Tag tone={status === 'live' ? 'accent' : 'warning'} label={t(`portfolio.status.${status}`)} />
      {isPublic ? (
        <Tag icon="users" label={t('portfolio.followers', { count: followerCount })} />
      ) : (
        <Tag icon="lock" label={t('publish.private.title')} />
      )}
    </>
  );
}
