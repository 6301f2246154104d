import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDate } from '@/core/common/dates';
import { formatNav, formatUnits } from '@/core/common/format';
import { fieldsOf, type NumberField } from '@/core/ledger/model/tradeEntry';
import { decimalText } from '@/core/common/typedNumber';
import type { TradeForm } from '@/hooks/ledger/useTradeForm';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';

interface FieldLook {
  label: string;
  hint?: string;
  placeholder?: string;
  after?: ReactNode;
}

function navLook(t: TFunction, { entry, fund, dealing, change }: TradeForm): FieldLook {
  const label = t('trade.nav');
  if (!dealing) return { label, hint: fund && !entry.nav ? t('trade.navNotOut') : undefined };
  const nav = formatNav(dealing.navE4);
  return {
    label,
    hint: t('trade.navPublished', { nav, date: isoDate(dealing.day) }),
    placeholder: nav,
    after: entry.nav !== null && entry.nav !== nav && (
      <Button look="plain" label={t('trade.usePublished')} onPress={() => change({ nav: null })} />
    ),
  };
}

function lookOf(t: TFunction, field: NumberField, form: TradeForm): FieldLook {
  const { entry, sellableE2, change } = form;
  const selling = sellableE2 !== null && {
    hint: t('trade.sellable', { units: formatUnits(sellableE2) }),
    after: sellableE2 > 0 && (
      <Button
        look="plain"
        label={t('trade.sellAll')}
        onPress={() => change({ by: 'units', units: decimalText(sellableE2, 2) })}
      />
    ),
  };
  switch (field) {
    case 'amount':
      return {
        label: t(entry.type === 'opening' ? 'trade.totalCost' : 'trade.amount'),
        hint: t(`trade.amountHint.${entry.type}`),
        ...(selling && { after: selling.after }),
      };
    case 'units':
      return { label: t('trade.units'), ...selling };
    case 'nav':
      return navLook(t, form);
    case 'fee':
      return { label: t('trade.fee'), placeholder: decimalText(0, 2) };
    case 'confirmedUnits':
      return { label: t('trade.confirmedUnits'), hint: t('trade.confirmedUnitsHint') };
  }
}

/** The number fields that this kind of trade has. */
export function TradeNumbers({ form }: { form: TradeForm }): ReactElement[] {
  const { t } = useTranslation();
  return fieldsOf(form.entry).map((field) => (
    <TextField
      key={field}
      {...lookOf(t, field, form)}
      value={form.entry[field] ?? (form.dealing ? formatNav(form.dealing.navE4) : '')}
      onChangeText={(text) => form.change({ [field]: text })}
      onSubmitEditing={form.submit}
      error={form.errorOf(field)}
      inputMode="decimal"
    />
  ));
}
