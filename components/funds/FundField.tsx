import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FundPicker } from '../onDemand';
import { PickerField } from '../ui/forms/PickerField';
import type { NamedFund } from '@/core/funds/names';

interface FundFieldProps {
  code: string;
  /** Undefined until the fund of that code is at hand. */
  fund: NamedFund | undefined;
  /** What the picker offers before anything is typed. */
  suggested?: readonly NamedFund[];
  error: string | undefined;
  onChange: (code: string) => void;
}

export function FundField({ code, fund, suggested, error, onChange }: FundFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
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
      {isPicking && (
        <FundPicker
          suggested={suggested}
          onPick={(picked) => onChange(picked.code)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
