import { useState, type ReactElement } from 'react';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { useTranslation } from '@/hooks/common/useTranslation';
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
