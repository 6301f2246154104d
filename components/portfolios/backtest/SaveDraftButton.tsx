import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { signInFirst } from '@/stores/user/signInFirst';
import { Button } from '@/components/ui/Button';
import { SaveDraftSheet } from './SaveDraftSheet';

export function SaveDraftButton({ request }: { request: BacktestRequest }): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button icon="bookmark" label={t('backtest.saveDraft')} onPress={() => signInFirst(() => setIsNaming(true))} />
      {isNaming && <SaveDraftSheet request={request} onClose={() => setIsNaming(false)} />}
    </>
  );
}
