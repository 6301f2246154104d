import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFollowedPortfolios } from '@/hooks/portfolios/usePortfolios';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { Prompt } from '@/components/ui/Prompt';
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
