import type { ReactElement } from 'react';
import type { Holding } from '@/core/ledger/reports/holdings';
import { Button, ButtonRow } from '@/components/ui/Button';
import { openTradeForm } from '@/components/links';
import { useTranslation } from '@/hooks/common/useTranslation';

interface HoldingActionsProps {
  code: string;
  holding: Holding | undefined;
  /** Without one, a new trade starts in the account that holds most of the fund. */
  accountId: string | undefined;
}

export function HoldingActions({ code, holding, accountId }: HoldingActionsProps): ReactElement {
  const { t } = useTranslation();
  const largest = [...(holding?.positions ?? [])].sort((a, b) => b.unitsE2 - a.unitsE2).at(0);
  const place = { fund: code, account: accountId ?? largest?.accountId };
  return (
    <ButtonRow>
      {!!holding?.unitsE2 && (
        <Button
          look="outlined"
          label={t('holding.addSell')}
          onPress={() => openTradeForm({ ...place, type: 'sell' })}
        />
      )}
      <Button label={t('holding.addBuy')} onPress={() => openTradeForm(place)} />
    </ButtonRow>
  );
}
