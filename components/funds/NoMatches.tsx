import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundMatches } from '@/hooks/useFundSearch';
import { Prompt } from '../ui/Prompt';

export function NoMatches({ matches }: { matches: FundMatches }): ReactElement {
  const { t } = useTranslation();
  const cause = matches.isMarketEmpty ? 'noMarket' : 'noMatch';
  return <Prompt picture="search" title={t(`funds.${cause}.title`)} body={t(`funds.${cause}.body`)} />;
}
