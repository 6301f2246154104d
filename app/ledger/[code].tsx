import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { openFund } from '@/components/links';
import { historyKey, HistoryRow } from '@/components/ledger/HistoryRow';
import { HoldingActions } from '@/components/ledger/HoldingActions';
import { HoldingOverview } from '@/components/ledger/HoldingOverview';
import { OverwriteNotices } from '@/components/ledger/OverwriteNotices';
import { SyncTag } from '@/components/ledger/SyncTag';
import { IconButton } from '@/components/ui/IconButton';
import { useLedger } from '@/hooks/useLedger';

export default function HoldingRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const source = useLedger(code);
  const header = (
    <BackHeader title={t('holding.title')} parent="/ledger">
      <IconButton icon="bar-chart-2" label={t('holding.viewFund')} onPress={() => openFund(code)} />
    </BackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        source.data && <HoldingActions code={code} canSell={source.data.holdings.some(({ unitsE2 }) => unitsE2 > 0)} />
      }
    >
      <DataFrame
        source={source}
        bones={['line', 'figure', 'line', 'chart', 'row']}
        tags={<SyncTag ledger={source.data} />}
        rows={{
          of: ({ holdings }) => holdings.flatMap(({ lines }) => lines).reverse(),
          keyOf: historyKey,
          render: (line) => <HistoryRow line={line} />,
        }}
      >
        {(ledger) => (
          <>
            <OverwriteNotices overwrites={ledger.overwrites} />
            <HoldingOverview ledger={ledger} />
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
