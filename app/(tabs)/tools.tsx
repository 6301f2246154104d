import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { TabHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { LedgerHeadline } from '@/components/ledger/LedgerHeadline';
import { SyncTag } from '@/components/ledger/SyncTag';
import { ToolTiles } from '@/components/shell/ToolTiles';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useLedger } from '@/hooks/ledger/useLedger';

export default function ToolsRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useLedger();
  return (
    <Screen header={<TabHeader title={t('tabs.tools')} />}>
      {/* The tiles do not wait for the ledger. */}
      <DataFrame source={{ ...source, data: { ledger: source.data } }} tags={<SyncTag ledger={source.data} />}>
        {({ ledger }) => (
          <>
            {source.isLoading && <Skeleton skeleton={['line', 'figure', 'line']} />}
            {ledger && ledger.trades.length > 0 && <LedgerHeadline canHide ledger={ledger} />}
            <ToolTiles />
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
