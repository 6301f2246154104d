import { useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { NoMatches } from '@/components/frame/Search';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { ItemLine } from '@/components/ui/ItemLine';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { formatWhole } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useMarketSearch, type MarketMatches, type OtherMatch } from '@/hooks/funds/useMarketSearch';
import { SEARCH_KINDS, type SearchKind } from '@/stores/funds/recentPicks';
import { FundRow } from '../FundRow';
import { KIND_ICONS, openPick } from './picks';

function OtherRow({ kind, match }: { kind: SearchKind; match: OtherMatch }): ReactElement {
  const { t } = useTranslation();
  const { name, code, company, fundCount } = match;
  const details = [code, company, fundCount !== undefined && t('funds.count', { count: fundCount })];
  return (
    <Card onPress={() => openPick({ ...match, kind })}>
      <ItemLine tileIcon={KIND_ICONS[kind]} title={name} detail={details.filter(Boolean).join(' · ')} />
    </Card>
  );
}

/** One kind of match at a time, under a chip for each kind that has any. */
export function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const source = useMarketSearch(text);
  const [chosenKind, setChosenKind] = useState<SearchKind>();
  const kind = chosenKind && source.data?.counts[chosenKind] ? chosenKind : (source.data?.bestKind ?? 'funds');

  function render(row: number | OtherMatch, { funds }: MarketMatches): ReactElement {
    if (typeof row !== 'number') return <OtherRow kind={kind} match={row} />;
    return (
      <FundRow
        fund={funds.fundAt(row)}
        marketDate={source.freshness.asOf}
        onPick={({ code, name }) => openPick({ kind: 'funds', id: code, name })}
      />
    );
  }

  return (
    <DataFrame<MarketMatches, number | OtherMatch>
      source={source}
      skeleton={LIST_SKELETON}
      rows={{
        of: (matches) => (kind === 'funds' ? matches.funds.rows : matches[kind].items),
        keyOf: (row) => `${kind} ${typeof row === 'number' ? row : row.id}`,
        render,
        query: `${kind} ${text}`,
        inViewCount: 7,
      }}
    >
      {({ counts }) =>
        counts[kind] === 0 ? (
          <NoMatches subject="funds" />
        ) : (
          <Choice
            look="chips"
            label={t('marketSearch.kinds')}
            options={SEARCH_KINDS.filter((each) => counts[each] > 0)}
            labelOf={(each) => `${t(`marketSearch.kind.${each}`)} ${formatWhole(counts[each])}`}
            value={kind}
            onChange={setChosenKind}
          />
        )
      }
    </DataFrame>
  );
}
