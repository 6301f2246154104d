import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { openFund } from '@/components/links';
import { HoldingActions } from '@/components/ledger/holding/HoldingActions';
import { HoldingDetail } from '@/components/ledger/holding/HoldingDetail';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/common/useTranslation';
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
      <HoldingDetail source={source} scope={scope} />
    </Screen>
  );
}
