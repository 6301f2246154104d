import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../ui/Button';
import { openTradeForm } from '../links';

export function HoldingActions({ code, canSell }: { code: string; canSell: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {canSell && (
        <Button
          look="outlined"
          label={t('holding.addSell')}
          onPress={() => openTradeForm({ fund: code, type: 'sell' })}
        />
      )}
      <Button label={t('holding.addBuy')} onPress={() => openTradeForm({ fund: code })} />
    </ButtonRow>
  );
}
