import { useState, type ReactElement } from 'react';
import type { NamedFund } from '@/core/funds/names';
import { useFundChoices, type FundChoices } from '@/hooks/funds/useFundSearch';
import { PickerSheet } from '../frame/PickerSheet';
import { FundCard, FundRow } from './FundRow';

interface FundPickerProps {
  /** Offered before anything is typed, and searched when the device has no catalogue. */
  suggested?: readonly NamedFund[];
  onPick: (fund: NamedFund) => void;
  onClose: () => void;
}

export function FundPicker({ suggested, onPick, onClose }: FundPickerProps): ReactElement {
  const [text, setText] = useState('');
  const source = useFundChoices(text, suggested);

  function pick(fund: NamedFund): void {
    onClose();
    onPick(fund);
  }

  function render(row: number, { fundAt }: FundChoices): ReactElement {
    const fund = fundAt(row);
    if ('otherClasses' in fund) return <FundRow fund={fund} marketDate={source.freshness.asOf} onPick={pick} />;
    return <FundCard fund={fund} onPick={pick} />;
  }

  return (
    <PickerSheet
      subject="funds"
      value={text}
      onChange={setText}
      source={source}
      rows={{ of: ({ rows }) => rows, keyOf: String, render }}
      onClose={onClose}
    />
  );
}
