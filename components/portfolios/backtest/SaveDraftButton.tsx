import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { useSession } from '@/stores/user/session';
import { askToSignIn } from '@/components/user/account/askToSignIn';
import { Button } from '@/components/ui/Button';
import { SaveDraftSheet } from './SaveDraftSheet';

export function SaveDraftButton({ request }: { request: BacktestRequest }): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button
        icon="bookmark"
        label={t('backtest.saveDraft')}
        onPress={account ? () => setIsNaming(true) : askToSignIn}
      />
      {account && isNaming && <SaveDraftSheet account={account} request={request} onClose={() => setIsNaming(false)} />}
    </>
  );
}
