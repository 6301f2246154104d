import { useState, type ReactElement } from 'react';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchBox } from '@/components/funds/search/SearchBox';
import { SearchResults } from '@/components/funds/search/SearchResults';
import { HomeContent } from '@/components/market/home/HomeContent';
import { openTradeForm } from '@/components/links';
import { IconButton } from '@/components/ui/IconButton';
import { Bell } from '@/components/user/notices/Bell';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';

/** The catalogue loads only once something is typed, so Home never waits for it. */
export default function HomeRoute(): ReactElement {
  const { t } = useTranslation();
  const name = useSession((session) => session.account?.displayName);
  const [text, setText] = useState('');
  const header = (
    <>
      <TabHeader title={name ? t('home.greeting', { name }) : t('common.appName')}>
        <Bell />
        {!!name && <IconButton look="filled" icon="plus" label={t('tools.trade.title')} onPress={openTradeForm} />}
      </TabHeader>
      <SearchBox value={text} onChange={setText} />
    </>
  );
  return <Screen header={header}>{text.trim() === '' ? <HomeContent /> : <SearchResults text={text} />}</Screen>;
}
