import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '@/core/common/format';
import { kept, removed } from '@/core/ledger/sync/merge';
import type { Instalment } from '@/core/ledger/plans/plan';
import type { PlansView } from '@/hooks/ledger/usePlans';
import { useTradeCommit } from '@/hooks/ledger/useTradeCommit';
import { tradeText, withAccount } from '@/locales/text/trades';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ItemLine } from '../../ui/ItemLine';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { toast } from '@/lib/common/toast';

export function ConfirmDraftsButton({
  drafts,
  look,
}: {
  drafts: readonly Instalment[];
  look: 'filled' | 'plain';
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useMutation({
    mutationFn: useTradeCommit(),
    onSuccess: (refusal, { length }) =>
      refusal ? toast(refusal.text, 'error') : toast(t('plans.recorded', { count: length })),
  });
  return (
    <Button
      look={look}
      label={t(drafts.length > 1 ? 'plans.confirmAll' : 'plans.confirm')}
      isBusy={confirm.isPending}
      onPress={() => confirm.mutate(drafts.map(({ trade }) => kept(trade)))}
    />
  );
}

export function InstalmentCard({ draft, view }: { draft: Instalment; view: PlansView }): ReactElement {
  const { t } = useTranslation();
  const { trade, plannedDate } = draft;
  const [isSkipping, setIsSkipping] = useState(false);
  const skip = useMutation({ mutationFn: useTradeCommit() });
  return (
    <Card>
      <ItemLine
        tileIcon={{ icon: 'clock', tone: 'warning' }}
        title={view.fundName(trade.fundCode)}
        detail={withAccount(t, trade.date, trade, view.accounts)}
      >
        <Text kind="row">{formatYuan(trade.amount)}</Text>
      </ItemLine>
      {plannedDate !== trade.date && (
        <TagRow>
          <Tag icon="calendar" label={t('plans.movedFrom', { date: plannedDate })} />
        </TagRow>
      )}
      <ButtonRow>
        <Button look="outlined" label={t('plans.skip')} onPress={() => setIsSkipping(true)} />
        <ConfirmDraftsButton look="filled" drafts={[draft]} />
      </ButtonRow>
      {isSkipping && (
        <ConfirmSheet
          title={t('plans.skipQuestion')}
          body={t('plans.skipBody', { trade: tradeText(t, trade) })}
          confirmLabel={t('plans.skipAction')}
          error={skip.data?.text}
          onConfirm={() => skip.mutate([removed(trade)])}
          onClose={() => setIsSkipping(false)}
        />
      )}
    </Card>
  );
}
