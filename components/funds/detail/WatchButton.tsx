import type { ReactElement } from 'react';
import type { NamedFund } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { useWatchSwitch } from '@/hooks/funds/useWatchlist';
import { IconButton } from '@/components/ui/IconButton';

export function WatchButton({ fund }: { fund: NamedFund }): ReactElement {
  const { t } = useTranslation();
  const { isWatched, toggle } = useWatchSwitch(fund);
  const isBanned = useIsBanned();
  return (
    <IconButton
      icon="star"
      look={isWatched ? 'filled' : 'raised'}
      label={t(isWatched ? 'watchlist.watching' : 'watchlist.watch')}
      isDisabled={isBanned}
      onPress={toggle}
    />
  );
}
