import { useState, type ReactElement } from 'react';
import { formatMoney } from '@/core/common/format';
import { savedVersion, deletedVersion } from '@/core/ledger/sync/merge';
import type { Instalment } from '@/core/ledger/plans/plan';
import type { PlansView } from '@/hooks/ledger/usePlans';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { commitLedger } from '@/stores/ledger/commit';
import { openTrade } from '@/components/links';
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
  const confirm = useWrite(commitLedger, {
    onDone: (_, { trades = [] }) => toast(t('plans.recorded', { count: trades.length })),
  });
  return (
    <Button
      look={look}
      label={t(drafts.length > 1 ? 'plans.confirmAll' : 'plans.confirm')}
      isBusy={confirm.isBusy}
      onPress={() => confirm.run({ trades: drafts.map(({ trade }) => savedVersion(trade)) })}
    />
  );
}

export function InstalmentCard({ draft, view }: { draft: Instalment; view: PlansView }): ReactElement {
  const { t } = useTranslation();
  const { trade, plannedDate } = draft;
  const [isSkipping, setIsSkipping] = useState(false);
  const skip = useWrite(commitLedger, { showsError: true });
  const fund = view.fundOf(trade.fundCode);
  return (
    <Card>
      <ItemLine
        tileIcon={{ icon: 'clock', tone: 'warning' }}
        title={fund?.name ?? trade.fundCode}
        detail={withAccount(t, trade.date, trade, view.accounts)}
      >
        <Text kind="row">{formatMoney(trade.amount, fund?.terms.currency)}</Text>
      </ItemLine>
      {plannedDate !== trade.date && (
        <TagRow>
          <Tag icon="calendar" label={t('plans.movedFrom', { date: plannedDate })} />
        </TagRow>
      )}
      <ButtonRow>
        <Button look="outlined" label={t('plans.skip')} onPress={() => setIsSkipping(true)} />
        <Button look="outlined" label={t('plans.editInstalment')} onPress={() => openTrade(trade.id)} />
        <ConfirmDraftsButton look="filled" drafts={[draft]} />
      </ButtonRow>
      {isSkipping && (
        <ConfirmSheet
          title={t('plans.skipQuestion')}
          body={t('plans.skipBody', { trade: tradeText(t, trade, fund?.terms.currency) })}
          confirmLabel={t('plans.skipAction')}
          error={skip.errorText}
          isBusy={skip.isBusy}
          onConfirm={() => skip.run({ trades: [deletedVersion(trade)] })}
          onClose={() => setIsSkipping(false)}
        />
      )}
    </Card>
  );
}
