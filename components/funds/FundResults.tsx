import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFundSearch, type FundMatches } from '@/hooks/funds/useFundSearch';
import { DataFrame, type Rows } from '../frame/DataFrame';
import { NoMatches } from '../frame/Search';
import { LIST_SKELETON } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { FundRow, type NamedFund } from './FundRow';

export function matchRows(marketDate: string | null, onPick?: (fund: NamedFund) => void): Rows<FundMatches, number> {
  return {
    of: (matches) => matches.rows,
    keyOf: String,
    render: (row, matches) => <FundRow fund={matches.fundAt(row)} marketDate={marketDate} onPick={onPick} />,
  };
}

export function FundResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const source = useFundSearch(text);
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      tags={source.data && <Tag label={t('funds.count', { count: source.data.rows.length })} />}
      rows={{ ...matchRows(source.freshness.asOf), query: text }}
    >
      {(matches) => matches.rows.length === 0 && <NoMatches subject="funds" />}
    </DataFrame>
  );
}
