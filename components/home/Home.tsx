import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/stores/session';
import { TabHeader } from '../frame/Headers';
import { Screen } from '../frame/Screen';
import { FundResults } from '../funds/FundResults';
import { FundSearchInput } from '../funds/FundSearchInput';
import { LedgerFrame } from '../ledger/LedgerFrame';
import { ToolTiles } from '../tools/ToolTiles';

/** The catalogue loads only once something is typed, so Home never waits for it. */
export function Home(): ReactElement {
  const { t } = useTranslation();
  const name = useSession((session) => session.account?.displayName);
  const [text, setText] = useState('');
  const header = (
    <>
      <TabHeader title={name ? t('home.greeting', { name }) : t('common.appName')} subtitle={t('home.subtitle')} />
      <FundSearchInput value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header}>
      {text.trim() === '' ? (
        <LedgerFrame>{() => <ToolTiles tools={['ledger', 'backtest']} />}</LedgerFrame>
      ) : (
        <FundResults text={text} />
      )}
    </Screen>
  );
}
