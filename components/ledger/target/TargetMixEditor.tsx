import type { ReactElement } from 'react';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { accountTargetOf } from '@/core/ledger/target/target';
import type { Mix } from '@/core/portfolios/mix';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useMixForm } from '@/hooks/portfolios/useMixForm';
import { setAccountTarget } from '@/stores/ledger/target';
import { goBack } from '@/components/frame/Headers';
import { Page } from '@/components/frame/Screen';
import { MixFields } from '@/components/portfolios/editors/Fields';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { LedgerScreen } from '../LedgerScreen';

export function TargetMixEditor({ account, heldMix }: { account: LedgerAccount; heldMix: Mix }): ReactElement {
  const { t } = useTranslation();
  const parent = { pathname: '/ledger/target', params: { account: account.id } };
  const saving = useWrite((user, mix: Mix) => setAccountTarget(user, account, { mix }), {
    showsError: true,
    onDone: (): void => form.guard.release(),
    onDoneIfMounted: () => goBack(parent),
  });
  const form = useMixForm(
    { key: `account/${account.id}`, mix: accountTargetOf(account)?.mix ?? heldMix, fields: {} },
    saving.run,
  );
  const footer = (
    <SubmitButton
      label={t('target.save')}
      error={form.error ?? saving.errorText}
      isBusy={saving.isBusy || form.isLoading}
      onPress={form.submit}
    />
  );
  return (
    <LedgerScreen title={t('target.ownMix')} parent={parent} footer={footer}>
      <Page>
        <Text tone="supporting">{t('target.ownMixLead', { account: account.name || t('accounts.default') })}</Text>
        <MixFields form={form} />
      </Page>
    </LedgerScreen>
  );
}
