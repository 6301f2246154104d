import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FUND_TYPES, type FundType } from '@/core/market/fund';
import { TabHeader } from '../frame/Headers';
import { Screen } from '../frame/Screen';
import { Choice } from '../ui/Choice';
import { FundResults } from './FundResults';
import { FundSearchInput } from './FundSearchInput';

export function FundBrowser(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [type, setType] = useState<FundType | 'all'>('all');
  const header = (
    <>
      <TabHeader title={t('tabs.funds')} />
      <FundSearchInput value={text} onChange={setText} />
      <Choice
        look="chips"
        label={t('funds.type')}
        options={['all', ...FUND_TYPES] as const}
        labelOf={(option) => t(`fundType.${option}`)}
        value={type}
        onChange={setType}
      />
    </>
  );
  return (
    <Screen header={header}>
      <FundResults text={text} type={type === 'all' ? null : type} />
    </Screen>
  );
}
