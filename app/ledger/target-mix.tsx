import type { ReactElement } from 'react';
import { HeldMixLoader } from '@/components/ledger/target/HeldMixLoader';
import { TargetMixEditor } from '@/components/ledger/target/TargetMixEditor';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTargetAccount } from '@/hooks/ledger/useAccountTarget';

export default function TargetMixRoute(): ReactElement {
  const { t } = useTranslation();
  const account = useTargetAccount();
  return (
    <HeldMixLoader title={t('target.ownMix')} accountId={account?.id}>
      {(heldMix) => account && <TargetMixEditor account={account} heldMix={heldMix} />}
    </HeldMixLoader>
  );
}
