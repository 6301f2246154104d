import type { ReactElement } from 'react';
import { FundRow } from '@/components/funds/FundRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { NamedFund } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundSearch } from '@/hooks/funds/useFundSearch';

const MAX_MATCHES = 6;

/** A search's first few funds, right under its box. A picker's sheet would cost each fund one more tap. */
export function FundMatches({ text, onPick }: { text: string; onPick: (fund: NamedFund) => void }): ReactElement {
  const { t } = useTranslation();
  const { data: matches, isLoading, freshness } = useFundSearch(text);
  if (!matches)
    return isLoading ? (
      <Skeleton skeleton={['card', 'card']} />
    ) : (
      <Notice tone="warning" text={t('addHoldings.noList')} />
    );
  if (matches.rows.length === 0) return <Notice tone="information" text={t('addHoldings.noMatch')} />;
  return (
    <>
      {matches.rows.slice(0, MAX_MATCHES).map((row) => (
        <FundRow key={row} fund={matches.fundAt(row)} marketDate={freshness.asOf} onPick={onPick} />
      ))}
    </>
  );
}
