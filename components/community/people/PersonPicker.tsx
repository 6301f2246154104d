import { useState, type ReactElement } from 'react';
import { excerptOf } from '@/core/community/text';
import type { User } from '@/core/user/user';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePeopleSearch } from '@/hooks/community/useCommunitySearch';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { NoMatches, SearchInput } from '@/components/frame/Search';
import { Sheet } from '@/components/onDemand';
import { MenuRow } from '@/components/ui/Menu';

const MATCHES_SHOWN = 6;

export function PersonPicker({
  onPick,
  onClose,
}: {
  onPick: (person: User<number>) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const source = useUndatedData(usePeopleSearch(text, MATCHES_SHOWN));
  function pick(person: User<number>): void {
    onClose();
    onPick(person);
  }
  return (
    <Sheet isTall title={t('communitySearch.scope.people')} onClose={onClose}>
      <SearchInput inSheet subject="community" hint={t('login.name')} value={text} onChange={setText} />
      {!source.data && <DataPlaceholder source={source} skeleton={['control', 'control']} />}
      {source.data?.length === 0 && text.trim() !== '' && !source.isLoading && <NoMatches subject="community" />}
      {source.data?.map((person) => (
        <MenuRow
          key={person.id}
          icon="user"
          label={person.displayName}
          detail={excerptOf([t(`role.${person.role}`), person.bio].filter(Boolean).join(' · '))}
          onPress={() => pick(person)}
        />
      ))}
    </Sheet>
  );
}
