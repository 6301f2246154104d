import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { portfolioKey } from '@/core/portfolios/portfolio';
import { MAX_LOG_ENTRIES } from '@/core/portfolios/rebalance';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { setFollowingPortfolio } from '@/stores/portfolios/portfolios';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { portfolioHref } from '../links';

/** A closed portfolio, or another's that is hidden, can only be unfollowed. */
export function hasAction({ record, follow, isMine }: PortfolioView): boolean {
  return (record.status === 'live' && (isMine || !record.isHidden)) || !!follow.data;
}

export function PortfolioAction({ view: { record, isMine, follow } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const following = useWrite(async (account, isFollowing: boolean) => {
    // A guest may sign in as the portfolio's owner.
    if (account.uid === record.ownerId) return;
    await setFollowingPortfolio(account, portfolioKey(record), isFollowing);
  });

  if (isMine) {
    return (
      <SubmitButton
        icon="refresh-cw"
        label={t('rebalance.title')}
        restriction={record.seq >= MAX_LOG_ENTRIES ? t('rebalance.logFull') : restriction?.text}
        onPress={() => router.push(portfolioHref(record, '/rebalance'))}
      />
    );
  }
  if (restriction?.cause === 'guest')
    return <Button icon="log-in" label={t('portfolio.signInToFollow')} onPress={() => following.run(true)} />;
  return (
    <SubmitButton
      look={follow.data ? 'outlined' : 'filled'}
      icon={follow.data ? 'bell-off' : 'bell'}
      label={t(follow.data ? 'portfolio.unfollow' : 'portfolio.follow')}
      restriction={restriction?.text}
      isBusy={following.isBusy || follow.isLoading}
      onPress={() => following.run(!follow.data)}
    />
  );
}
