import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BacktestRequest } from '@/core/portfolio/backtest';
import { useSession } from '@/stores/session';
import { askToSignIn } from '../account/askToSignIn';
import { Button } from '../ui/Button';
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
