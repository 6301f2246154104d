import { useState, type ReactElement } from 'react';
import { CommunitySearchResults } from '@/components/community/discovery/CommunitySearchResults';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { SearchInput } from '@/components/frame/Search';
import { Choice } from '@/components/ui/forms/Choice';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';
import { SEARCH_SCOPES, type SearchScope } from '@/hooks/community/useCommunitySearch';

export default function CommunitySearchRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const header = (
    <>
      <BackHeader title={t('communitySearch.title')} parent="/circles" />
      <SearchInput autoFocus subject="community" value={text} onChange={setText} />
      <Choice
        look="chips"
        label={t('communitySearch.title')}
        options={SEARCH_SCOPES}
        labelOf={(option) => t(`communitySearch.scope.${option}`)}
        value={scope}
        onChange={setScope}
      />
    </>
  );
  return (
    <Screen header={header}>
      {text.trim() === '' ? (
        <Page>
          <Prompt picture="search" title={t('search.community.label')} body={t('search.community.advice')} />
        </Page>
      ) : (
        <CommunitySearchResults text={text} scope={scope} onNarrow={setScope} />
      )}
    </Screen>
  );
}
