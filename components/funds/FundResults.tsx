import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundType } from '@/core/market/fund';
import { useFundSearch } from '@/hooks/useFundSearch';
import { DataFrame } from '../frame/DataFrame';
import { Tag } from '../ui/Tag';
import { FundRow } from './FundRow';
import { NoMatches } from './NoMatches';

export const FUND_LIST_BONES = ['row', 'row', 'row', 'row', 'row'] as const;

export function openFund(code: string): void {
  router.push(`/fund/${code}`);
}

export function FundResults({ text, type = null }: { text: string; type?: FundType | null }): ReactElement {
  const { t } = useTranslation();
  const source = useFundSearch(text, type);
  return (
    <DataFrame
      source={source}
      bones={FUND_LIST_BONES}
      tags={source.data && <Tag label={t('funds.count', { count: source.data.rows.length })} />}
      rows={{
        of: (matches) => matches.rows,
        keyOf: String,
        render: (row, matches) => (
          <FundRow fund={matches.fundAt(row)} marketDate={source.freshness.asOf} onPick={openFund} />
        ),
        query: `${type} ${text}`,
      }}
    >
      {(matches) => matches.rows.length === 0 && <NoMatches matches={matches} />}
    </DataFrame>
  );
}
