import { useState, type ReactElement } from 'react';
import { CompareTray } from '@/components/funds/compare/CompareTray';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchBox } from '@/components/funds/search/SearchBox';
import { SearchResults } from '@/components/funds/search/SearchResults';
import { Screener } from '@/components/funds/screener/Screener';
import { useTranslation } from '@/hooks/common/useTranslation';

/** A search looks at every fund, so that a filter from last week cannot hide the one asked for. */
export default function FundsRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const header = (
    <>
      <TabHeader title={t('tabs.funds')} />
      <SearchBox value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header}>
      {text.trim() === '' ? <Screener /> : <SearchResults text={text} />}
      <CompareTray kind="funds" />
    </Screen>
  );
}
