import { useState, type ReactElement } from 'react';
import { CompareTray } from '@/components/funds/compare/CompareTray';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { NoMatches, SearchInput } from '@/components/frame/Search';
import { openManager } from '@/components/links';
import { managerRows } from '@/components/funds/managers/ManagerRow';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useManagerSearch } from '@/hooks/funds/useManagers';

export default function ManagersRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const header = (
    <>
      <BackHeader title={t('managers.title')} parent="/funds" />
      <SearchInput subject="managers" value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header}>
      <DataFrame
        source={useManagerSearch(text)}
        skeleton={LIST_SKELETON}
        rows={{ ...managerRows(({ id }) => openManager(id)), query: text }}
      >
        {(managers) => managers.length === 0 && <NoMatches subject="managers" />}
      </DataFrame>
      <CompareTray kind="managers" isLowest />
    </Screen>
  );
}
