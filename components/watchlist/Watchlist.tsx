import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchlist } from '@/hooks/useWatchlist';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { DataFrame } from '../frame/DataFrame';
import { BrowseFundsButton } from '../funds/BrowseFundsButton';
import { Prompt } from '../ui/Prompt';
import { LIST_BONES } from '../ui/Skeleton';
import { WatchedRow } from './WatchedRow';

export function Watchlist(): ReactElement {
  const { t } = useTranslation();
  return (
    <DataFrame
      source={useWatchlist()}
      bones={LIST_BONES}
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
