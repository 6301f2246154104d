import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openTradeForm } from '@/components/links';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/common/useTranslation';

export function FundActions({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        look="outlined"
        label={t('backtest.title')}
        onPress={() => router.push({ pathname: '/backtest', params: { mix: `${code}:100` } })}
      />
      <Button icon="plus" label={t('fund.addToLedger')} onPress={() => openTradeForm({ fund: code })} />
    </ButtonRow>
  );
}
