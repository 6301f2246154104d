import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { nameForRow } from '@/components/funds/shortNames';
import { openHolding } from '@/components/links';
import { moneyChange } from '@/components/ui/figures/figures';
import { FigureText } from '@/components/ui/figures/FigureText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/scales';
import type { IsoDate } from '@/core/common/dates';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useFundProfits } from '@/hooks/ledger/useLedgerAnalysis';

/** What each fund made on one day of the calendar. */
export function DayProfits({ ledger, date }: { ledger: LedgerView; date: IsoDate }): ReactElement[] {
  return useFundProfits(ledger, date).map(({ fund, profitFen }) => (
    <Touchable key={fund.code} onPress={() => openHolding(fund.code, ledger.scope.accountId)} style={styles.row}>
      <Text kind="note" style={styles.name}>
        {nameForRow(fund.name)}
      </Text>
      <FigureText kind="label" {...moneyChange(profitFen)} style={styles.figure} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  // The rows touch, in spite of their card's gap.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginVertical: -space.m / 2 },
  name: { flex: 1 },
  figure: { maxWidth: '50%' },
});
