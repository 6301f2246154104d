import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { FundPicker } from '../onDemand';
import { PickerField } from '../ui/forms/PickerField';
import type { NamedFund } from '@/core/funds/names';
import { useHeldFunds } from '@/hooks/ledger/useHeldFunds';

interface FundFieldProps {
  code: string;
  /** Undefined until the fund of that code is at hand. */
  fund: NamedFund | undefined;
  /** The picker offers the ledger's funds before anything is typed. */
  offersHeldFunds?: boolean;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** A component of its own, so that a form reads the whole ledger only while its picker is open. */
function HeldFundPicker(props: ComponentProps<typeof FundPicker>): ReactElement {
  return <FundPicker {...props} suggested={useHeldFunds()} />;
}

export function FundField({ code, fund, offersHeldFunds, error, onChange }: FundFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const Picker = offersHeldFunds ? HeldFundPicker : FundPicker;
  return (
    <>
      <PickerField
        label={t('trade.fund')}
        value={fund ? `${fund.name} · ${code}` : code}
        placeholder={t('funds.choose')}
        icon="chevron-down"
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <Picker onPick={(picked) => onChange(picked.code)} onClose={() => setIsPicking(false)} />}
    </>
  );
}
