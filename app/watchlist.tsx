import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Watchlist } from '@/components/funds/watchlist/Watchlist';

export default function WatchlistRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('watchlist.title')} parent="/funds" />}>
      <Watchlist />
    </Screen>
  );
}
