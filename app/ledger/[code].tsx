import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { openFund } from '@/components/links';
import { AccountScopeChoice } from '@/components/ledger/accounts/AccountChoice';
import { historyKey, HistoryRow } from '@/components/ledger/holding/HistoryRow';
import { HoldingActions } from '@/components/ledger/holding/HoldingActions';
import { HoldingOverview } from '@/components/ledger/holding/HoldingOverview';
import { OverwriteNotices } from '@/components/ledger/OverwriteNotices';
import { SyncTag } from '@/components/ledger/SyncTag';
import { IconButton } from '@/components/ui/IconButton';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import { useLedger } from '@/hooks/ledger/useLedger';

export default function HoldingRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const scope = useAccountScope();
  const source = useLedger({ fundCode: code, accountId: scope.accountId });
  const header = (
    <BackHeader title={t('holding.title')} parent="/ledger">
      <IconButton icon="bar-chart-2" label={t('holding.viewFund')} onPress={() => openFund(code)} />
    </BackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        source.data && <HoldingActions code={code} holding={source.data.holdings.at(0)} accountId={scope.accountId} />
      }
    >
      <DataFrame
        source={source}
        skeleton={['line', 'figure', 'line', 'chart', 'row']}
        tags={<SyncTag ledger={source.data} />}
        rows={{
          of: ({ holdings }) => holdings.flatMap(({ lines }) => lines).reverse(),
          keyOf: historyKey,
          render: (line, { accounts }) => <HistoryRow line={line} accounts={accounts} />,
        }}
      >
        {(ledger) => (
          <>
            <OverwriteNotices ledger={ledger} />
            <AccountScopeChoice scope={scope} />
            <HoldingOverview ledger={ledger} />
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
