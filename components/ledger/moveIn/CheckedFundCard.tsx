import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/forms/Input';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/core/common/format';
import { worthFen } from '@/core/common/money';
import type { LedgerTrade, TradeTerms } from '@/core/ledger/model/trade';
import { storedCorrection, type Comparison } from '@/core/ledger/moveIn/platformCheck';
import type { Version } from '@/core/ledger/sync/merge';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import type { PlatformCheckRow, PlatformCheck } from '@/hooks/ledger/moveIn/usePlatformCheck';
import { newId } from '@/lib/common/ids';
import { toast } from '@/lib/common/toast';
import { causeText, correctionLabel } from '@/locales/text/platformCheck';
import { unitsText } from '@/locales/text/trades';
import { commitLedger } from '@/stores/ledger/commit';

export const VERDICT_ICONS = {
  agrees: { icon: 'check', tone: 'good' },
  unconfirmed: { icon: 'clock', tone: 'information' },
  differs: { icon: 'alert-triangle', tone: 'warning' },
  notInLedger: { icon: 'plus', tone: 'warning' },
} as const satisfies Record<Comparison['verdict'], TileIcon>;

const UNCHECKED_ICON: TileIcon = { icon: 'help-circle', tone: 'supporting' };

function Difference({ row, comparison }: { row: PlatformCheckRow; comparison: Comparison }): ReactElement | null {
  const { t } = useTranslation();
  const save = useWrite((account, trades: Version<LedgerTrade>[]) => commitLedger(account, { trades }), {
    onDone: () => toast(t('platformCheck.corrected')),
  });
  const { verdict, gapE2, explanation, correction } = comparison;
  if (verdict === 'agrees') return null;

  const { currency } = row.market.fund.terms;
  const gap = {
    units: unitsText(t, Math.abs(gapE2)),
    value: formatMoney(worthFen(Math.abs(gapE2), row.dealing.navE4), currency),
  };
  const correct = (terms: TradeTerms): void =>
    save.run([storedCorrection(terms, { id: newId(), accountId: row.accountId, createdAt: Date.now() })]);
  return (
    <>
      <Text kind="label">{t(gapE2 > 0 ? 'platformCheck.more' : 'platformCheck.fewer', gap)}</Text>
      <Text tone="supporting">
        {explanation
          ? causeText(t, explanation.cause, currency)
          : t(`platformCheck.cause.${verdict}`, { cost: formatMoney(correction?.amount ?? null, currency) })}
      </Text>
      {correction && verdict !== 'unconfirmed' && (
        <ButtonRow>
          {explanation && (
            <Button
              label={correctionLabel(t, explanation.cause)}
              isBusy={save.isBusy}
              onPress={() => save.run(explanation.changes)}
            />
          )}
          <Button
            look="outlined"
            label={t(`platformCheck.correction.${verdict}`)}
            isBusy={save.isBusy}
            onPress={() => correct(correction)}
          />
        </ButtonRow>
      )}
    </>
  );
}

export function CheckedFundCard({
  row,
  measure,
}: {
  row: PlatformCheckRow;
  measure: PlatformCheck['measure'];
}): ReactElement {
  const { t } = useTranslation();
  const { market, unitsE2, dealing, comparison } = row;
  const { name, terms } = market.fund;
  const figure =
    measure === 'units' ? unitsText(t, unitsE2) : formatMoney(worthFen(unitsE2, dealing.navE4), terms.currency);
  const tileIcon = comparison ? VERDICT_ICONS[comparison.verdict] : UNCHECKED_ICON;
  return (
    <Card>
      <ItemLine tileIcon={tileIcon} title={name} detail={t('platformCheck.inLedger', { figure })} />
      <TextField
        label={t(`platformCheck.field.${measure}`)}
        aria-label={t('platformCheck.fieldOf', { fund: name })}
        inputMode="decimal"
        value={row.text}
        error={row.error}
        after={comparison && <Tag tone={tileIcon.tone} label={t(`platformCheck.verdict.${comparison.verdict}`)} />}
        onChangeText={row.type}
      />
      {comparison && <Difference row={row} comparison={comparison} />}
    </Card>
  );
}
