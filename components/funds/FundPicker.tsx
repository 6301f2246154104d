import { useState, type ReactElement } from 'react';
import { useFundSearch } from '@/hooks/funds/useFundSearch';
import { PickerSheet } from '../frame/PickerSheet';
import { matchRows } from './FundResults';
import type { NamedFund } from './FundRow';

export function FundPicker({
  onPick,
  onClose,
}: {
  onPick: (fund: NamedFund) => void;
  onClose: () => void;
}): ReactElement {
  const [text, setText] = useState('');
  const source = useFundSearch(text);
  const pick = (fund: NamedFund): void => {
    onClose();
    onPick(fund);
  };
  return (
    <PickerSheet
      subject="funds"
      value={text}
      onChange={setText}
      source={source}
      rows={matchRows(source.freshness.asOf, pick)}
      onClose={onClose}
    />
  );
}
