import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { Choice } from '@/components/ui/forms/Choice';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatNav } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { unitsE2For, worthFen, type UnitsE2 } from '@/core/common/money';
import { decimalText } from '@/core/common/typedNumber';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { feeFreeUnitsE2, saleQuote } from '@/core/ledger/reports/saleQuote';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { SellableLots } from '@/hooks/ledger/useSellableLots';
import { currencyName, unitsText } from '@/locales/text/trades';
import { SaleNotices } from './SaleNotices';

const BASES = ['units', 'amount'] as const;

function Quote({ position: { market }, lots, sellDay, unitsE2 }: SellableLots & { unitsE2: UnitsE2 }): ReactElement {
  const { t } = useTranslation();
  const { currency, sellSchedule } = market.fund.terms;
  const { navE4, feeFen, cashFen, waiting, soldLots } = saleQuote(market, lots, unitsE2, sellDay);
  const freeE2 = feeFreeUnitsE2(lots);
  return (
    <>
      <Card>
        <FactList
          facts={[
            {
              label: t(sellSchedule ? 'sale.cash' : 'sale.cashBeforeFee'),
              note: unitsText(t, unitsE2),
              text: formatMoney(cashFen, currency),
            },
            { label: t('sale.fee'), text: formatMoney(sellSchedule && feeFen, currency) },
            !!sellSchedule && {
              label: t('sale.free'),
              note: unitsText(t, freeE2),
              text: formatMoney(worthFen(freeE2, navE4), currency),
            },
          ]}
        />
      </Card>
      {!sellSchedule && <Notice tone="information" text={t('sale.noSchedule')} />}
      {waiting && (
        <Notice
          tone="good"
          text={t('sale.waiting', { date: isoDate(waiting.day), amount: formatMoney(waiting.savedFen, currency) })}
        />
      )}
      <SaleNotices market={market} soldLots={soldLots} />
      <Text kind="fine" tone="faint">
        {t('sale.basis', { date: isoDate(sellDay), nav: formatNav(navE4) })}
      </Text>
    </>
  );
}

/** "If I sell today": the fee and the cash for any part of a holding. It starts at all of it. */
export function SaleSheet({ sellable, onClose }: { sellable: SellableLots; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [{ by, text }, setTyped] = useState<{ by: (typeof BASES)[number]; text: string }>({ by: 'units', text: '' });
  const { fund } = sellable.position.market;
  const navE4 = fund.series.navE4[fund.series.navE4.length - 1];
  const heldE2 = sum(sellable.lots, (lot) => lot.unitsE2);
  const whole = by === 'units' ? heldE2 : worthFen(heldE2, navE4);

  const size = (text.trim() ? readNumber(by, text) : null) ?? whole;
  const error = typeof size === 'string' ? size : size > whole ? 'moreThanHeldNow' : undefined;
  const unitsOf = (part: number): UnitsE2 =>
    part === whole ? heldE2 : by === 'units' ? part : unitsE2For(part, navE4);
  return (
    <Sheet title={t('sale.title')} onClose={onClose}>
      <Choice
        label={t('trade.basis')}
        options={BASES}
        labelOf={(each) => t(`trade.by.${each}`)}
        value={by}
        onChange={(chosen) => setTyped({ by: chosen, text: '' })}
      />
      <TextField
        inSheet
        label={t(`sale.${by}`, { currency: currencyName(t, fund) })}
        placeholder={t('sale.all', { size: decimalText(whole, 2) })}
        error={error && t(`error.${error}`, { decimals: 2 })}
        value={text}
        onChangeText={(typed) => setTyped({ by, text: typed })}
        inputMode="decimal"
      />
      {!error && typeof size === 'number' && <Quote {...sellable} unitsE2={unitsOf(size)} />}
    </Sheet>
  );
}
