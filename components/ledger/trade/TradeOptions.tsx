import type { ReactElement } from 'react';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Choice, ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { DIVIDEND_CHOICES } from '@/core/ledger/model/trade';
import { asKind, basesOf } from '@/core/ledger/model/tradeEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LegForm } from '@/hooks/ledger/useTradeForm';

/** The choices that only some kinds of trade have. */
export function TradeOptions({ leg: { entry, market, errorOf, change } }: { leg: LegForm }): ReactElement | null {
  const { t } = useTranslation();
  switch (entry.kind) {
    case 'buy':
    case 'sell':
    case 'switchOut':
      return (
        <>
          <CheckRow
            label={t('trade.afterCutoff')}
            isChecked={entry.afterCutoff}
            onChange={(afterCutoff) => change({ afterCutoff })}
          />
          <Choice
            label={t('trade.basis')}
            options={basesOf(entry.kind)}
            labelOf={(by) => t(`trade.by.${by}`)}
            value={entry.by}
            onChange={(by) => change({ by })}
          />
        </>
      );
    case 'switchIn':
      return null;
    case 'cashDividend':
    case 'reinvestedDividend':
      return (
        <>
          <Choice
            label={t('dividend.taken')}
            options={DIVIDEND_CHOICES}
            labelOf={(choice) => t(`dividend.${choice}`)}
            value={entry.kind === 'cashDividend' ? 'cash' : 'reinvest'}
            onChange={(choice) => change(asKind(entry, choice === 'cash' ? 'cashDividend' : 'reinvestedDividend'))}
          />
          {market?.fund.type === 'money' && <Notice tone="information" text={t('dividend.ofMoneyFund')} />}
        </>
      );
    case 'dividendChoice':
      return (
        <ChoiceField
          label={t('dividend.fromDateOn')}
          options={DIVIDEND_CHOICES}
          labelOf={(choice) => t(`dividend.${choice}`)}
          value={entry.dividendChoice}
          onChange={(dividendChoice) => change({ dividendChoice })}
        />
      );
    case 'adjustment':
      return (
        <Choice
          label={t('trade.direction')}
          options={['add', 'remove'] as const}
          labelOf={(way) => t(`trade.adjust.${way}`)}
          value={entry.removesUnits ? 'remove' : 'add'}
          onChange={(way) => change({ removesUnits: way === 'remove' })}
        />
      );
    case 'opening':
      return (
        <>
          <CheckRow
            label={t('trade.knowsBoughtOn')}
            isChecked={entry.boughtOn !== null}
            onChange={(knows) => change({ boughtOn: knows ? entry.date : null })}
          />
          {entry.boughtOn !== null && (
            <DateField
              label={t('trade.boughtOn')}
              hint={t('trade.boughtOnHint')}
              value={entry.boughtOn}
              latest={entry.date}
              error={errorOf('boughtOn')}
              onChange={(boughtOn) => change({ boughtOn })}
            />
          )}
        </>
      );
  }
}
