import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchSwitch } from '@/hooks/funds/useWatchlist';
import { IconButton } from '@/components/ui/IconButton';

export function WatchButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { isWatched, toggle } = useWatchSwitch(code);
  return (
    <IconButton
      icon="star"
      look={isWatched ? 'filled' : 'raised'}
      label={t(isWatched ? 'watchlist.watching' : 'watchlist.watch')}
      onPress={toggle}
    />
  );
}
