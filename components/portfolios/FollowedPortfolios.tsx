import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowedPortfolios } from '@/hooks/usePortfolios';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { Prompt } from '../ui/Prompt';
import { DiscoverButton, PortfolioList } from './PortfolioList';
import { RecordCard } from './RecordCard';

export function FollowedPortfolios(): ReactElement {
  const { t } = useTranslation();
  return (
    <PortfolioList source={useFollowedPortfolios()} render={(record) => <RecordCard record={record} />}>
      <Prompt picture="bell" title={t('portfolios.noneFollowed.title')} body={t('portfolios.noneFollowed.body')}>
        <GuestSignInButton look="filled" />
        <DiscoverButton />
      </Prompt>
    </PortfolioList>
  );
}
