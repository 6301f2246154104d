import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/scales';
import type { ReviewedRow } from '@/core/ledger/import/rowOutcomes';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ImportView } from '@/hooks/ledger/moveIn/useImport';
import { rowErrorText, warningText } from '@/locales/text/importing';
import { tradeText, withAccount } from '@/locales/text/trades';

export const ROW_STATUS_STYLES = {
  new: { icon: 'plus-circle', tone: 'accent' },
  updated: { icon: 'refresh-cw', tone: 'information' },
  alreadyImported: { icon: 'check', tone: 'supporting' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  passedOver: { icon: 'skip-forward', tone: 'supporting' },
} as const;

interface RowTexts {
  title: string | undefined;
  detail: string;
  /** The entry that the row was found to be. */
  match?: string;
}

function textsOf(t: TFunction, row: ReviewedRow, view: ImportView): RowTexts {
  const describe = (trade: LedgerTrade): string =>
    withAccount(t, tradeText(t, trade, view.fundOf(trade.fundCode)?.terms.currency), trade, view.accounts);
  const cells = row.line.cells.filter(Boolean).join(' · ');
  if (row.status === 'passedOver') return { title: t(`importing.passed.${row.reason}`), detail: cells };
  if (row.status === 'refused') {
    const { error } = row;
    const match =
      error.of === 'duplicate' ? t('importing.match.refused', { trade: describe(error.match.trade) }) : undefined;
    return { title: rowErrorText(t, error), detail: cells, match };
  }
  const texts = { title: view.fundOf(row.trade.fundCode)?.name, detail: describe(row.trade) };
  if (row.status === 'new') return texts;
  const effect = row.status === 'updated' && row.isCancelled ? 'cancelled' : row.status;
  return { ...texts, match: t(`importing.match.${effect}`, { trade: describe(row.match) }) };
}

export function ReviewedRowCard({ row, view }: { row: ReviewedRow; view: ImportView }): ReactElement {
  const { t } = useTranslation();
  const { title, detail, match } = textsOf(t, row, view);
  return (
    <Card style={styles.card}>
      <TagRow>
        <Tag {...ROW_STATUS_STYLES[row.status]} label={t(`importing.status.${row.status}`)} />
        <Text kind="fine" tone="faint">
          {t('importing.line', { number: row.line.number })}
        </Text>
        {row.status === 'new' && row.warning && <Tag tone="warning" label={warningText(t, row.warning)} />}
      </TagRow>
      <Text kind="label">{title}</Text>
      <Text kind="note" tone="supporting" numberOfLines={'trade' in row ? undefined : 3}>
        {detail}
      </Text>
      {match !== undefined && (
        <Text kind="note" tone="information">
          {match}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.m },
});
