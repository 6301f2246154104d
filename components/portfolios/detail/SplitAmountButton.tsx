import { useState, type ReactElement } from 'react';
import { currencySymbol, formatPercent, formatMoney } from '@/core/common/format';
import { MAX_TRADE_FEN } from '@/core/ledger/model/trade';
import { splitAmountFen, WHOLE_BP, type Mix } from '@/core/portfolios/mix';
import { readTypedNumber } from '@/core/common/typedNumber';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundMarkets } from '@/hooks/market/useFundMarkets';
import { Sheet } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { TextField } from '@/components/ui/forms/Input';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

const DEFAULT_AMOUNT = '10000';

/** "What would this take?": the money for each fund, out of a sum that the user names. */
export function SplitAmountButton({ mix, nameOf }: { mix: Mix; nameOf: (fundCode: string) => string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState(DEFAULT_AMOUNT);
  const { scaled: totalFen = 0, ...read } = readTypedNumber(typed, 2);
  const error = read.error ?? ((totalFen === 0 && 'zero') || (totalFen > MAX_TRADE_FEN && 'overTradeLimit'));
  const amountsFen = error ? [] : splitAmountFen(mix, totalFen);
  const [{ fundCode: firstCode }] = mix;
  const currency = useFundMarkets(isOpen ? [firstCode] : []).data.get(firstCode)?.fund.terms.currency;
  return (
    <>
      <Pill icon="divide-circle" label={t('copyMix.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('copyMix.title')} onClose={() => setIsOpen(false)}>
          <TextField
            inSheet
            selectTextOnFocus
            inputMode="decimal"
            label={t('copyMix.sum')}
            before={<Text tone="supporting">{currencySymbol(currency)}</Text>}
            error={error ? t(`error.${error}`, { decimals: 2 }) : undefined}
            value={typed}
            onChangeText={setTyped}
          />
          <Card>
            <FactList
              facts={mix.map(({ fundCode, weight }, index) => ({
                label: nameOf(fundCode),
                note: `${fundCode} · ${formatPercent(weight / WHOLE_BP)}`,
                text: formatMoney(amountsFen.at(index) ?? null, currency),
              }))}
            />
          </Card>
          <Text kind="fine" tone="faint">
            {`${t('copyMix.note')}\n${t('frame.disclaimer')}`}
          </Text>
        </Sheet>
      )}
    </>
  );
}
