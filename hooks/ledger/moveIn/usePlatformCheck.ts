import { useMemo, useState } from 'react';
import { E2, roundScaled, type Fen } from '@/core/common/money';
import { decimalText } from '@/core/common/typedNumber';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { fundCodesOf } from '@/core/ledger/model/trade';
import type { PastedHolding } from '@/core/ledger/moveIn/pastedHoldings';
import type { CheckedHolding, Comparison, HoldingCheck, PlatformFigure } from '@/core/ledger/moveIn/platformCheck';
import { figuresInFile } from '@/core/ledger/moveIn/platformFigures';
import { useScreenData, type ScreenData } from '@/hooks/common/useScreenData';
import { useFundMarkets } from '@/hooks/market/useFundMarkets';
import { useAccountScope } from '../useAccountScope';
import { useTrades } from '../useTrades';
import { useHoldingChecks } from './useHoldingChecks';
import { useHoldingsFile, type HoldingsFile } from './useHoldingsFile';
import { useValuesDate, type ValuesDate } from './useValuesDate';
import { useTranslation } from '../../common/useTranslation';

type Measure = PlatformFigure['measure'];

/** What was typed or pasted for one fund. It goes before a file's figure. */
type TypedFigures = Partial<Record<Measure, string>> & { costFen?: Fen };

export interface PlatformCheckRow extends CheckedHolding, Pick<HoldingCheck, 'unitsE2'> {
  text: string;
  error: string | undefined;
  /** Null until there is a figure to compare. */
  comparison: Comparison | null;
  type: (text: string) => void;
}

export interface PlatformCheck {
  rows: PlatformCheckRow[];
  unpricedCodes: string[];
  accountId: string;
  chooseAccount: (accountId: string) => void;
  measure: Measure;
  chooseMeasure: (measure: Measure) => void;
  dateField: ValuesDate;
  file: HoldingsFile;
  /** Takes pasted holdings. Those with no code replace `unnamed`, to be asked about. */
  fill: (holdings: readonly PastedHolding[]) => void;
  unnamed: readonly PastedHolding[];
}

function typedFiguresOf({ value, profit }: PastedHolding, measure: Measure): TypedFigures {
  const costFen = roundScaled(Number(value) - Number(profit), E2);
  return { [measure]: value, costFen: measure === 'value' && costFen > 0 ? costFen : undefined };
}

export function usePlatformCheck(): ScreenData<PlatformCheck> {
  const { t } = useTranslation();
  const stored = useTrades();
  const trades = stored.data?.trades;
  const scope = useAccountScope();
  const firstUsedId = scope.accounts.find(({ id }) => trades?.some((trade) => trade.accountId === id))?.id;
  const accountId = scope.accountId ?? firstUsedId ?? DEFAULT_ACCOUNT_ID;
  const [typedByAccount, setTypedByAccount] = useState<Partial<Record<string, Partial<Record<string, TypedFigures>>>>>(
    {},
  );
  const [chosenMeasure, chooseMeasure] = useState<Measure>();
  const [unnamed, setUnnamed] = useState<readonly PastedHolding[]>([]);
  const file = useHoldingsFile(() => {
    setTypedByAccount({});
    chooseMeasure(undefined);
  });

  const typed = typedByAccount[accountId] ?? {};
  const ledgerCodes = useMemo(
    () => fundCodesOf(trades?.filter((trade) => trade.accountId === accountId) ?? []),
    [trades, accountId],
  );
  const ledgerPrices = useFundMarkets(ledgerCodes);
  const { data: markets, ...loading } = useFundMarkets([
    ...ledgerCodes,
    ...file.statement.fundCodes,
    ...Object.keys(typed),
  ]);
  const inFile = figuresInFile(file.statement, accountId, scope.accounts, markets);
  const measure = chosenMeasure ?? [...inFile.byCode.values()].at(0)?.measure ?? 'value';
  const { date, field: dateField } = useValuesDate(inFile.date);
  const checks = useHoldingChecks(markets, accountId, date);

  function type(code: string, figures: TypedFigures): void {
    setTypedByAccount((before) => ({
      ...before,
      [accountId]: { ...before[accountId], [code]: { ...before[accountId]?.[code], ...figures } },
    }));
  }
  function rowOf(check: CheckedHolding & HoldingCheck): PlatformCheckRow {
    const { code } = check.market.fund;
    const filed = inFile.byCode.get(code);
    const text = typed[code]?.[measure] ?? (filed?.measure === measure ? decimalText(filed.size, 2) : '');
    const size = text.trim() === '' ? null : readNumber(measure === 'units' ? 'units' : 'amount', text, true);
    return {
      ...check,
      text,
      error: typeof size === 'string' ? t(`error.${size}`, { decimals: 2 }) : undefined,
      comparison:
        typeof size === 'number'
          ? check.compare({ measure, size, costFen: typed[code]?.costFen ?? filed?.costFen })
          : null,
      type: (changed) => type(code, { [measure]: changed }),
    };
  }

  const givenCodes = [...inFile.byCode.keys(), ...Object.keys(typed)];
  const data: PlatformCheck = {
    rows: checks.filter(({ unitsE2, market }) => unitsE2 > 0 || givenCodes.includes(market.fund.code)).map(rowOf),
    unpricedCodes: [...new Set([...ledgerCodes, ...givenCodes])].filter(
      (code) => !loading.isLoading && !checks.some(({ market }) => market.fund.code === code),
    ),
    accountId,
    chooseAccount: scope.choose,
    measure,
    chooseMeasure,
    dateField,
    file,
    fill(holdings) {
      for (const holding of holdings) if (holding.code) type(holding.code, typedFiguresOf(holding, measure));
      setUnnamed(holdings.filter(({ code }) => !code));
    },
    unnamed,
  };
  const isLoading = stored.isLoading || ledgerPrices.isLoading;
  return useScreenData({ data: trades && !isLoading ? data : undefined, isLoading, hasFailed: loading.hasFailed });
}
