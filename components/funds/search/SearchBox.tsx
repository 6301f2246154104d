import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { SearchInput } from '@/components/frame/Search';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePreparedSearch } from '@/hooks/funds/useCatalogue';
import { clearRecentPicks, useRecentPicks } from '@/stores/funds/recentPicks';
import { nameForPill } from '../shortNames';
import { openPick } from './picks';

function RecentPicks(): ReactElement | null {
  const { t } = useTranslation();
  const picks = useRecentPicks((state) => state.picks);
  if (picks.length === 0) return null;
  return (
    <HorizontalScroll>
      {picks.map((pick) => (
        <Pill
          key={`${pick.kind} ${pick.id}`}
          icon="clock"
          label={nameForPill(pick.name)}
          spoken={t('marketSearch.recent', { name: pick.name })}
          onPress={() => openPick(pick)}
        />
      ))}
      <IconButton look="plain" icon="trash-2" label={t('marketSearch.clearRecent')} onPress={clearRecentPicks} />
    </HorizontalScroll>
  );
}

/** The main search box. Once it has been touched, the recent picks show under it while it is empty. */
export function SearchBox({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  // They stay until the screen is left, because a browser takes the focus from the box before a tap on one lands.
  const [isTouched, setIsTouched] = useState(false);
  useFocusEffect(useCallback(() => () => setIsTouched(false), []));
  usePreparedSearch(isTouched);
  return (
    <>
      <SearchInput
        subject="funds"
        hint={t('marketSearch.hint')}
        value={value}
        onFocus={() => setIsTouched(true)}
        onChange={(text) => {
          setIsTouched(true);
          onChange(text);
        }}
      />
      {isTouched && value === '' && <RecentPicks />}
    </>
  );
}
