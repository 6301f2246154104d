import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountTarget, useTargetAccount } from '@/hooks/ledger/useAccountTarget';
import { useSuggestion } from '@/hooks/ledger/useSuggestion';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { IconButton } from '@/components/ui/IconButton';
import { Prompt } from '@/components/ui/Prompt';
import { AccountField } from '../accounts/AccountChoice';
import { LedgerScreen } from '../LedgerScreen';
import { ChooseTargetSheet } from './ChooseTargetSheet';
import { TargetOffer } from './TargetOffer';
import { TargetReport } from './TargetReport';

/** `offeredKey` is the live portfolio whose screen led here. */
export function TargetScreen({ offeredKey }: { offeredKey: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const account = useTargetAccount(offeredKey);
  const isOffering = offeredKey !== undefined && account?.targetPortfolio !== offeredKey;
  const source = useAccountTarget(isOffering ? undefined : account);
  const form = useSuggestion(source.data);
  const [isChoosing, setIsChoosing] = useState(false);
  const accountField = account && (
    <AccountField value={account.id} onChange={(id) => router.setParams({ account: id })} />
  );
  if (isOffering && account)
    return (
      <TargetOffer account={account} portfolioKey={offeredKey}>
        {accountField}
      </TargetOffer>
    );

  function choose(): void {
    // From here on the screen stays with this account, whatever its target becomes.
    router.setParams({ account: account?.id, portfolio: undefined });
    setIsChoosing(true);
  }
  const count = form.suggestion?.trades.length ?? 0;
  const { run, isBusy, errorText } = form.recording;
  const footer = count > 0 && (
    <SubmitButton icon="check" label={t('target.record', { count })} error={errorText} isBusy={isBusy} onPress={run} />
  );
  const absence = account?.targetPortfolio === undefined ? 'none' : 'gone';
  const absent = (
    <>
      {accountField}
      <Prompt picture="target" title={t(`target.${absence}.title`)} body={t(`target.${absence}.body`)}>
        <Button label={t('target.choose')} onPress={choose} />
      </Prompt>
    </>
  );
  const action = source.data !== null && <IconButton icon="sliders" label={t('target.change')} onPress={choose} />;
  return (
    <LedgerScreen title={t('target.title')} action={action} footer={footer}>
      <DataFrame source={source} skeleton={['card', 'figure', 'card', 'card']} absent={absent}>
        {(view) => (
          <>
            {accountField}
            <TargetReport view={view} form={form} />
          </>
        )}
      </DataFrame>
      {isChoosing && account && <ChooseTargetSheet account={account} onClose={() => setIsChoosing(false)} />}
    </LedgerScreen>
  );
}
