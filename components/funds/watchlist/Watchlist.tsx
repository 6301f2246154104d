import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchlist } from '@/hooks/funds/useWatchlist';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BrowseFundsButton } from '../BrowseFundsButton';
import { Prompt } from '@/components/ui/Prompt';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { WatchedRow } from './WatchedRow';

export function Watchlist(): ReactElement {
  const { t } = useTranslation();
  return (
    <DataFrame
      source={useWatchlist()}
      skeleton={LIST_SKELETON}
      rows={{ of: ({ funds }) => funds, keyOf: ({ code }) => code, render: (fund) => <WatchedRow fund={fund} /> }}
    >
      {({ funds }) =>
        funds.length === 0 && (
          <Prompt picture="star" title={t('watchlist.empty.title')} body={t('watchlist.empty.body')}>
            <BrowseFundsButton />
            <GuestSignInButton />
          </Prompt>
        )
      }
    </DataFrame>
  );
}
