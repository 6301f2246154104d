import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePlans } from '@/hooks/ledger/usePlans';
import { Button } from '../../ui/Button';
import { Pill } from '../../ui/Pill';
import { SectionTitle } from '../../ui/SectionTitle';
import { InstalmentCard } from './InstalmentCard';

function openPlans(account: string | undefined): void {
  router.push({ pathname: '/ledger/plans', params: { account } });
}

/** Says at the top of the ledger that instalments are waiting. */
export function DueInstalmentsLink({ accountId }: { accountId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const count = usePlans(accountId).data?.drafts.length;
  return count ? <Pill icon="repeat" label={t('plans.due', { count })} onPress={() => openPlans(accountId)} /> : null;
}

/** The oldest draft, on the ledger itself, so that confirming it is one tap. */
export function DueInstalments({ accountId }: { accountId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const view = usePlans(accountId).data;
  const drafts = view?.drafts ?? [];
  if (!view || drafts.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('plans.due', { count: drafts.length })}>
        {drafts.length > 1 && <Button look="plain" label={t('plans.seeAll')} onPress={() => openPlans(accountId)} />}
      </SectionTitle>
      <InstalmentCard key={drafts[0].trade.id} draft={drafts[0]} view={view} />
    </>
  );
}
