import { useMemo, useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { Choice } from '@/components/ui/forms/Choice';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { sum } from '@/core/common/math/sum';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AccountScope } from '@/hooks/ledger/useAccountScope';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useSellableLots, type SellableLots } from '@/hooks/ledger/useSellableLots';
import { AccountScopeChoice } from '../accounts/AccountChoice';
import { OverwriteNotices } from '../OverwriteNotices';
import { SyncTag } from '../SyncTag';
import { HistoryRow, UnpricedTradeRow } from './HistoryRow';
import { HoldingOverview } from './HoldingOverview';
import { LotRow } from './LotRow';

const LISTS = ['history', 'lots'] as const;

interface Row {
  key: string;
  render: () => ReactElement;
}

/** Latest first. A money fund's daily income would bury the rest, so only its sum is shown. */
function historyRows({ holdings, trades, accounts }: LedgerView): Row[] {
  const holding = holdings.at(0);
  if (!holding)
    return trades.flatMap((trade) =>
      trade.dividendChoice ? [] : { key: trade.id, render: () => <UnpricedTradeRow trade={trade} /> },
    );
  return holding.positions
    .flatMap(({ postings }) => postings.filter(({ kind }) => kind !== 'income'))
    .sort((a, b) => a.day - b.day)
    .reverse()
    .map((posting) => ({
      key: posting.trade?.id ?? `${posting.accountId} ${posting.kind} ${posting.day}`,
      render: () => <HistoryRow posting={posting} fund={holding.fund} accounts={accounts} />,
    }));
}

function lotRows({ accounts }: LedgerView, sellable: readonly SellableLots[]): Row[] {
  return sellable.flatMap(({ position: { accountId }, lots }) =>
    lots.map((lot, place) => ({
      key: `${accountId} ${place}`,
      render: () => <LotRow lot={lot} accountId={accountId} accounts={accounts} />,
    })),
  );
}

/** `source` is the ledger narrowed to one fund. */
export function HoldingDetail({
  source,
  scope,
}: {
  source: ScreenData<LedgerView>;
  scope: AccountScope;
}): ReactElement {
  const { t } = useTranslation();
  const ledger = source.data;
  const holding = ledger?.holdings.at(0);
  const sellable = useSellableLots(holding?.positions);
  const lotCount = sum(sellable, ({ lots }) => lots.length);
  const [chosen, setChosen] = useState<(typeof LISTS)[number]>('history');
  const list = lotCount > 0 ? chosen : 'history';
  const rows = useMemo(
    () => ledger && (list === 'lots' ? lotRows(ledger, sellable) : historyRows(ledger)),
    [ledger, list, sellable],
  );

  return (
    <DataFrame
      source={source}
      skeleton={['line', 'figure', 'line', 'chart', 'row']}
      tags={<SyncTag ledger={ledger} />}
      rows={{ of: () => rows ?? [], keyOf: (row) => row.key, render: (row) => row.render(), inViewCount: 0 }}
    >
      {(loaded) => (
        <>
          <OverwriteNotices ledger={loaded} />
          <AccountScopeChoice scope={scope} />
          {holding ? (
            <>
              <HoldingOverview ledger={loaded} holding={holding} sellable={sellable} />
              {lotCount > 0 && (
                <Choice
                  label={t('holding.list')}
                  options={LISTS}
                  labelOf={(each) => t(`holding.${each}`, { lotCount })}
                  value={list}
                  onChange={setChosen}
                />
              )}
              <Text kind="note" tone="supporting">
                {t(
                  list === 'history'
                    ? 'holding.historyAbout'
                    : holding.fund.terms.sellSchedule
                      ? 'lots.about'
                      : 'sale.noSchedule',
                )}
              </Text>
            </>
          ) : loaded.unknownFundCodes.length > 0 ? (
            <Notice tone="information" text={t('ledger.unknownFunds', { codes: loaded.unknownFundCodes.join(', ') })} />
          ) : (
            <Prompt picture="book-open" title={t('holding.empty.title')} body={t('holding.empty.body')}>
              <GuestSignInButton />
            </Prompt>
          )}
        </>
      )}
    </DataFrame>
  );
}
