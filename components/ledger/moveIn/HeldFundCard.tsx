import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ErrorText } from '@/components/ui/forms/Field';
import { TextField } from '@/components/ui/forms/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/scales';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatNav } from '@/core/common/format';
import type { NameLookup } from '@/core/funds/catalogue/nameLookup';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { HeldRow } from '@/hooks/ledger/moveIn/useAddHoldings';
import { useWordAnswers } from '@/hooks/ledger/moveIn/useWordAnswers';
import { currencyName, unitsText } from '@/locales/text/trades';
import { FundNameChoice } from '../import/FundNameChoice';

interface HeldFundCardProps {
  row: HeldRow;
  names: NameLookup | undefined;
  /** It was just picked, so its value is what the user types next. */
  takesFocus: boolean;
}

/** A loss needs a minus, which the decimal keypad lacks. */
const SIGNED_KEYBOARD = Platform.select<KeyboardTypeOptions>({ ios: 'numbers-and-punctuation', android: 'numeric' });

export function HeldFundCard({ row, names, takesFocus }: HeldFundCardProps): ReactElement {
  const { t } = useTranslation();
  const { remember } = useWordAnswers();
  const { entry, fund, dealing, terms, errorOf, change } = row;
  const name = fund?.name ?? (entry.name || entry.fundCode);
  const currency = currencyName(t, fund);
  const nav = dealing && t('addHoldings.nav', { nav: formatNav(dealing.navE4), date: isoDate(dealing.day) });

  function identify(code: string): void {
    remember({ about: 'fundName', text: entry.name, code });
    change({ fundCode: code });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text kind="row">{name}</Text>
          <Text kind="note" tone={entry.fundCode ? 'supporting' : 'warning'}>
            {entry.fundCode ? [entry.fundCode, nav].filter(Boolean).join(' · ') : t('addHoldings.whichFund')}
          </Text>
        </View>
        <IconButton look="plain" icon="x" label={t('addHoldings.remove', { fund: name })} onPress={row.remove} />
      </View>
      {!entry.fundCode && <FundNameChoice name={entry.name} names={names} onPick={identify} />}
      <ErrorText>{errorOf('fundCode')}</ErrorText>
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            label={t('addHoldings.value', { currency })}
            aria-label={t('addHoldings.valueOf', { fund: name })}
            autoFocus={takesFocus}
            inputMode="decimal"
            value={entry.value}
            error={errorOf('value')}
            onChangeText={(value) => change({ value })}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label={t('addHoldings.profit', { currency })}
            aria-label={t('addHoldings.profitOf', { fund: name })}
            placeholder={t('addHoldings.profitPlaceholder')}
            keyboardType={SIGNED_KEYBOARD}
            value={entry.profit}
            error={errorOf('profit')}
            onChangeText={(profit) => change({ profit })}
          />
        </View>
      </View>
      {terms && (
        <Text kind="note" tone="accent">
          {t('addHoldings.derived', {
            units: unitsText(t, terms.units ?? 0),
            cost: formatMoney(terms.amount, fund?.terms.currency),
          })}
        </Text>
      )}
      {row.overlap !== undefined && (
        <Notice tone="warning" text={row.overlap}>
          <CheckRow
            label={t('trade.countBoth')}
            isChecked={!!entry.isSeparate}
            onChange={(isSeparate) => change({ isSeparate })}
          />
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.m },
  names: { flex: 1, gap: space.hair },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  field: { flexGrow: 1, flexBasis: size.shortInput },
});
