import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FactStrip } from '@/components/ui/figures/Facts';
import { moneyChange } from '@/components/ui/figures/figures';
import { ErrorText } from '@/components/ui/forms/Field';
import { groupBy } from '@/core/common/collections/groupBy';
import { formatMoney } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AddHoldingsForm } from '@/hooks/ledger/moveIn/useAddHoldings';

/** The totals so far in each currency, to hold against the platform's own, and the button that saves. */
export function AddHoldingsFooter({ form }: { form: AddHoldingsForm }): ReactElement {
  const { t } = useTranslation();
  const byCurrency = groupBy(
    form.rows.filter(({ terms }) => terms),
    ({ fund }) => fund?.terms.currency,
  );
  return (
    <>
      {[...byCurrency].map(([currency, rows]) => (
        <FactStrip
          key={currency}
          kind="row"
          facts={[
            {
              label: t('addHoldings.totalValue'),
              text: formatMoney(
                sum(rows, ({ valueFen }) => valueFen),
                currency,
              ),
            },
            {
              label: t('addHoldings.totalProfit'),
              ...moneyChange(
                sum(rows, ({ valueFen, terms }) => valueFen - (terms?.amount ?? 0)),
                currency,
              ),
            },
          ]}
        />
      ))}
      <ErrorText>{form.error}</ErrorText>
      <Button label={t('addHoldings.save', { count: form.rows.length })} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
