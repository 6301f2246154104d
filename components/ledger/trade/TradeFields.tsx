import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPES, usualBasis } from '@/core/ledger/model/tradeEntry';
import type { TradeForm } from '@/hooks/ledger/useTradeForm';
import { FundField } from '@/components/funds/FundField';
import { AccountField } from '../accounts/AccountChoice';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Choice } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { TradeNumbers } from './TradeNumbers';

export function TradeFields({ form }: { form: TradeForm }): ReactElement {
  const { t } = useTranslation();
  const { entry, fund, change, errorOf } = form;
  // A NAV typed for one fund is never right for another.
  const pickFund = (fundCode: string): void =>
    change({ fundCode, nav: ['', fundCode].includes(entry.fundCode) ? entry.nav : null });

  return (
    <>
      <Choice
        label={t('trade.type')}
        options={ENTRY_TYPES}
        labelOf={(type) => t(type === 'opening' ? 'trade.openingShort' : `tradeKind.${type}`)}
        value={entry.type}
        onChange={(type) => change({ type, by: entry[entry.by] ? entry.by : usualBasis(type) })}
      />
      {entry.type === 'opening' && <Notice tone="information" text={t('trade.openingAbout')} />}
      <FundField code={entry.fundCode} fund={fund} error={errorOf('fundCode')} onChange={pickFund} />
      <AccountField value={entry.accountId} onChange={(accountId) => change({ accountId })} />
      <DateField
        label={t('trade.date')}
        value={entry.date}
        latest={form.today}
        error={errorOf('date')}
        onChange={(date) => change({ date })}
      />
      {entry.type === 'dividend' && (
        <Choice
          label={t('dividend.taken')}
          options={['cash', 'reinvested'] as const}
          labelOf={(way) => t(`dividend.${way}`)}
          value={entry.reinvested ? 'reinvested' : 'cash'}
          onChange={(way) => change({ reinvested: way === 'reinvested' })}
        />
      )}
      {entry.type === 'dividend' && fund?.type === 'money' && (
        <Notice tone="information" text={t('dividend.ofMoneyFund')} />
      )}
      {(entry.type === 'buy' || entry.type === 'sell') && (
        <>
          <CheckRow
            label={t('trade.afterCutoff')}
            isChecked={entry.afterCutoff}
            onChange={(afterCutoff) => change({ afterCutoff })}
          />
          <Choice
            label={t('trade.basis')}
            options={['amount', 'units'] as const}
            labelOf={(by) => t(`trade.by.${by}`)}
            value={entry.by}
            onChange={(by) => change({ by })}
          />
        </>
      )}
      <TradeNumbers form={form} />
      {form.overlap && (
        <>
          <Notice tone="warning" text={t('trade.overlap', { date: form.overlap.date })} />
          <CheckRow label={t('trade.countBoth')} isChecked={form.countsBoth} onChange={form.setCountsBoth} />
        </>
      )}
    </>
  );
}
