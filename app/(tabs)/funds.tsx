import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompareTray } from '@/components/funds/compare/CompareTray';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchInput } from '@/components/frame/Search';
import { FundResults } from '@/components/funds/FundResults';
import { Screener } from '@/components/funds/screener/Screener';

/** A search looks at every fund, so that a filter from last week cannot hide the one asked for. */
export default function FundsRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const header = (
    <>
      <TabHeader title={t('tabs.funds')} />
      <SearchInput subject="funds" value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header}>
      {text.trim() === '' ? <Screener /> : <FundResults text={text} />}
      <CompareTray kind="funds" />
    </Screen>
  );
}
