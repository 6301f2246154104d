import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';
import { isoDate } from '@/core/common/dates';
import { formatNav, formatRate, formatUnits } from '@/core/common/format';
import { decimalText } from '@/core/common/typedNumber';
import { hasFeeRate, isFeeEstimated } from '@/core/ledger/accounting/pricing';
import type { NumberField } from '@/core/ledger/model/entryNumbers';
import { TYPE_OF_KIND } from '@/core/ledger/model/trade';
import { fieldsOf } from '@/core/ledger/model/tradeEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { showsUnitsHeld, type LegForm } from '@/hooks/ledger/useTradeForm';
import { currencyName } from '@/locales/text/trades';

interface FieldContent {
  label: string;
  hint?: string;
  derived?: string;
  after?: ReactNode;
}

function navContent(t: TFunction, { entry, market, dealing, change }: LegForm): FieldContent {
  const label = t('trade.nav');
  if (!dealing) return { label, hint: market && !entry.nav ? t('trade.navNotOut') : undefined };
  const nav = formatNav(dealing.navE4);
  return {
    label,
    hint: t('trade.navPublished', { nav, date: isoDate(dealing.day) }),
    derived: nav,
    after: entry.nav !== null && entry.nav !== nav && (
      <Button look="plain" label={t('trade.usePublished')} onPress={() => change({ nav: null })} />
    ),
  };
}

function feeContent(t: TFunction, { entry, market, terms, posting, position, change }: LegForm): FieldContent {
  const label = t('trade.fee', { currency: currencyName(t, market?.fund) });
  const type = TYPE_OF_KIND[entry.kind];
  if (market && !hasFeeRate(market.fund.terms, { type })) return { label, hint: t('trade.feeHint.noRate') };
  if (entry.fee)
    return {
      label,
      after: <Button look="plain" label={t('trade.useEstimate')} onPress={() => change({ fee: null })} />,
    };
  if (market && terms && !isFeeEstimated(market.fund.terms, terms))
    return { label, hint: t('trade.feeHint.confirmed') };
  if (!terms || !position || !posting?.figures) return { label, hint: t('trade.feeHint.blank') };
  const hint = t(type === 'sell' ? 'trade.feeHint.sell' : 'trade.feeHint.buy', {
    rate: formatRate(position.buyRateE8),
  });
  return { label, hint, derived: decimalText(posting.figures.feeFen, 2) };
}

function contentOf(t: TFunction, field: NumberField, leg: LegForm): FieldContent {
  const {
    entry: { kind },
    posting,
  } = leg;
  const currency = currencyName(t, leg.market?.fund);
  const showsHeld = posting && showsUnitsHeld(leg.entry);
  switch (field) {
    case 'amount':
      return kind === 'opening'
        ? { label: t('trade.totalCost', { currency }), hint: t('trade.amountHint.opening') }
        : { label: t('trade.amount', { currency }), hint: t(`trade.amountHint.${TYPE_OF_KIND[kind]}`) };
    case 'units':
      return {
        label: t('trade.units'),
        hint: showsHeld ? t('trade.sellable', { units: formatUnits(posting.sellableE2) }) : undefined,
      };
    case 'nav':
      return navContent(t, leg);
    case 'fee':
      return feeContent(t, leg);
    case 'confirmedAmount':
    case 'confirmedUnits':
      return { label: t(`trade.${field}`), hint: t('trade.confirmedHint') };
  }
}

/** The number fields that this kind of trade has. */
export function TradeNumbers({ leg }: { leg: LegForm }): ReactElement[] {
  const { t } = useTranslation();
  return fieldsOf(leg.entry).map((field) => {
    const { derived, ...content } = contentOf(t, field, leg);
    return (
      <TextField
        key={field}
        {...content}
        derived={derived ?? ''}
        selectTextOnFocus={leg.entry[field] === null}
        value={leg.entry[field] ?? undefined}
        onChangeText={(text) => leg.change({ [field]: text })}
        onSubmitEditing={leg.submit}
        error={leg.errorOf(field)}
        inputMode="decimal"
      />
    );
  });
}
