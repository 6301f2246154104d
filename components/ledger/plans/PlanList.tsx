import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMoney } from '@/core/common/format';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import { usePlans, type PlansView } from '@/hooks/ledger/usePlans';
import { withAccount } from '@/locales/text/trades';
import { DataFrame } from '../../frame/DataFrame';
import { Card } from '../../ui/Card';
import { ItemLine } from '../../ui/ItemLine';
import { Prompt } from '../../ui/Prompt';
import { SectionTitle } from '../../ui/SectionTitle';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AccountScopeChoice } from '../accounts/AccountChoice';
import { OverwriteNotices } from '../OverwriteNotices';
import { SyncTag } from '../SyncTag';
import { ConfirmDraftsButton, InstalmentCard } from './InstalmentCard';

function PlanCard({ plan, view }: { plan: RegularPlan; view: PlansView }): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccountScope();
  const [date, fund] = [view.nextDateOf(plan), view.fundOf(plan.fundCode)];
  return (
    <Card onPress={() => router.push({ pathname: '/ledger/plan', params: { id: plan.id, account: accountId } })}>
      <ItemLine
        tileIcon={plan.pausedOn ? { icon: 'pause', tone: 'supporting' } : { icon: 'repeat', tone: 'paid' }}
        title={fund?.name ?? plan.fundCode}
        detail={withAccount(t, t(`dca.every.${plan.every}`), plan, view.accounts)}
      >
        <Text kind="row">{formatMoney(plan.amount, fund?.terms.currency)}</Text>
      </ItemLine>
      <TagRow>
        {plan.pausedOn ? (
          <Tag label={t('plans.paused')} />
        ) : (
          <Tag tone="accent" icon="calendar" label={date ? t('plans.next', { date }) : t('plans.nextUnknown')} />
        )}
      </TagRow>
    </Card>
  );
}

export function PlanList(): ReactElement {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const source = usePlans(scope.accountId);
  return (
    <DataFrame
      source={source}
      skeleton={['line', 'card', 'card']}
      tags={<SyncTag ledger={source.data} />}
      rows={{
        of: (view) => view.drafts,
        keyOf: ({ trade }) => trade.id,
        // The list reuses its rows, and one draft's open question must never pass to the next.
        render: (draft, view) => <InstalmentCard key={draft.trade.id} draft={draft} view={view} />,
      }}
    >
      {(view) => (
        <>
          <OverwriteNotices ledger={view} />
          <AccountScopeChoice scope={scope} />
          {view.plans.length === 0 && (
            <Prompt picture="repeat" title={t('plans.empty.title')} body={t('plans.empty.body')} />
          )}
          {view.plans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} view={view} />
          ))}
          {view.drafts.length > 0 && (
            <SectionTitle title={t('plans.due', { count: view.drafts.length })}>
              {view.drafts.length > 1 && <ConfirmDraftsButton look="plain" drafts={view.drafts} />}
            </SectionTitle>
          )}
        </>
      )}
    </DataFrame>
  );
}
