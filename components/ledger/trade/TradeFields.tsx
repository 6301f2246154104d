import type { ReactElement } from 'react';
import { FundField } from '@/components/funds/FundField';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Choice } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { asKind, FORM_KINDS } from '@/core/ledger/model/tradeEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LegForm, TradeForm } from '@/hooks/ledger/useTradeForm';
import { AccountField } from '../accounts/AccountChoice';
import { TradeNumbers } from './TradeNumbers';
import { TradeOptions } from './TradeOptions';
import { TradeWarnings } from './TradeWarnings';

function LegFundField({ leg: { entry, market, errorOf, change } }: { leg: LegForm }): ReactElement {
  // A NAV typed for one fund is never right for another.
  const pick = (fundCode: string): void =>
    change({ fundCode, ...(!['', fundCode].includes(entry.fundCode) && { nav: null }) });
  return (
    <FundField code={entry.fundCode} fund={market?.fund} offersHeldFunds error={errorOf('fundCode')} onChange={pick} />
  );
}

function LegFields({ leg, today }: { leg: LegForm; today: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        label={t(leg.entry.kind === 'switchIn' ? 'trade.switchInDate' : 'trade.date')}
        value={leg.entry.date}
        latest={today}
        error={leg.errorOf('date')}
        onChange={(date) => leg.change({ date })}
      />
      <TradeOptions leg={leg} />
      <TradeNumbers leg={leg} />
      <TradeWarnings leg={leg} />
    </>
  );
}

export function TradeFields({ form }: { form: TradeForm }): ReactElement {
  const { t } = useTranslation();
  const [main, switchIn] = [form.legs[0], form.legs.at(1)];
  const { entry, change } = main;
  return (
    <>
      {/* A later choice may reuse a choice's id, and would overwrite a trade that it had become. */}
      {entry.kind !== 'dividendChoice' && (
        <Choice
          look="wrapped"
          label={t('trade.type')}
          options={FORM_KINDS}
          labelOf={(kind) => t(`trade.kindShort.${kind}`)}
          value={FORM_KINDS.find((kind) => kind === entry.kind) ?? 'cashDividend'}
          onChange={(kind) => change(asKind(entry, kind))}
        />
      )}
      {(entry.kind === 'opening' || entry.kind === 'adjustment' || entry.kind === 'switchOut') && (
        <Notice tone="information" text={t(`trade.about.${entry.kind}`)} />
      )}
      <LegFundField leg={main} />
      <AccountField value={entry.accountId} onChange={(accountId) => change({ accountId })} />
      <LegFields leg={main} today={form.today} />
      {switchIn && (
        <>
          <SectionTitle title={t('trade.switchInto')} />
          <LegFundField leg={switchIn} />
          <LegFields leg={switchIn} today={form.today} />
        </>
      )}
      {form.lacksPrices && <Notice tone="information" text={t('trade.pricedLater')} />}
      {form.overlap && (
        <>
          <Notice tone="warning" text={t('trade.overlap', { date: form.overlap.date })} />
          <CheckRow label={t('trade.countBoth')} isChecked={form.countsBoth} onChange={form.setCountsBoth} />
        </>
      )}
    </>
  );
}
