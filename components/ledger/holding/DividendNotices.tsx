import { useMemo, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatMoney } from '@/core/common/format';
import { differingDividends } from '@/core/ledger/accounting/dividends';
import type { Position } from '@/core/ledger/accounting/position';
import { asCalculated } from '@/core/ledger/model/dividendChoice';
import { withReinvestmentAnswer, likelyReinvestments } from '@/core/ledger/reports/upgradeSummary';
import { savedVersion } from '@/core/ledger/sync/merge';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { commitLedger } from '@/stores/ledger/commit';

/** The oldest only, since correcting a reinvested dividend changes what the later ones should be. */
function DifferingDividend({ position }: { position: Position }): ReactElement | null {
  const { t } = useTranslation();
  const save = useWrite(commitLedger);
  const differing = useMemo(() => differingDividends(position), [position]);
  const { trade, payout, figures } = differing.at(0) ?? {};
  if (!trade || !payout || !figures) return null;
  const [recorded, earned] = [figures.amountFen, payout.earnedFen].map((fen) =>
    formatMoney(fen, position.market.fund.terms.currency),
  );
  return (
    <Notice tone="warning" text={t('dividend.differsAbout', { date: trade.date, recorded, earned })}>
      <Button
        look="outlined"
        label={t('dividend.useCalculated')}
        isBusy={save.isBusy}
        onPress={() => save.run({ trades: [asCalculated(trade, payout)] })}
      />
    </Notice>
  );
}

function ReinvestmentQuestion({ position }: { position: Position }): ReactElement | null {
  const { t } = useTranslation();
  const buys = useMemo(() => likelyReinvestments(position), [position]);
  const answer = useWrite((account, wereReinvestments: boolean) =>
    commitLedger(account, { trades: buys.map((buy) => savedVersion(withReinvestmentAnswer(buy, wereReinvestments))) }),
  );
  if (buys.length === 0) return null;
  const dates = buys.map(({ date }) => date).join(', ');
  return (
    <Notice tone="warning" text={t('upgrade.reinvestedQuestion', { count: buys.length, dates })}>
      <ButtonRow>
        <Button look="outlined" label={t('upgrade.ownMoney')} onPress={() => answer.run(false)} />
        <Button label={t('upgrade.wasReinvested')} isBusy={answer.isBusy} onPress={() => answer.run(true)} />
      </ButtonRow>
    </Notice>
  );
}

/** Where the holding's own records and the feed's dividends disagree. */
export function DividendNotices({ position }: { position: Position }): ReactElement {
  return (
    <>
      <ReinvestmentQuestion position={position} />
      <DifferingDividend position={position} />
    </>
  );
}
