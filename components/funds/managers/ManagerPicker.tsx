import { useState, type ReactElement } from 'react';
import type { ManagerSummary } from '@/core/funds/managers/manager';
import { useManagerSearch } from '@/hooks/funds/useManagers';
import { PickerSheet } from '@/components/frame/PickerSheet';
import { managerRows } from './ManagerRow';

export function ManagerPicker({
  onPick,
  onClose,
}: {
  onPick: (manager: ManagerSummary) => void;
  onClose: () => void;
}): ReactElement {
  const [text, setText] = useState('');
  const rows = managerRows((manager) => {
    onClose();
    onPick(manager);
  });
  return (
    <PickerSheet
      subject="managers"
      value={text}
      onChange={setText}
      source={useManagerSearch(text)}
      rows={rows}
      onClose={onClose}
    />
  );
}
