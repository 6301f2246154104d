import { useState, type ReactElement } from 'react';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { ImportPreview } from '@/components/ledger/import/ImportPreview';
import { ImportStart } from '@/components/ledger/import/ImportStart';
import type { OpenedFile } from '@/hooks/ledger/moveIn/useStatement';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';

export default function ImportRoute(): ReactElement {
  const [cells, setCells] = useState('');
  const [file, setFile] = useState<OpenedFile | null>(null);
  const [doneAtMs, setDoneAtMs] = useState<number | null>(null);
  const guard = useLeaveGuard(cells.trim() !== '');

  function finish({ atMs }: OpenedFile): void {
    setDoneAtMs(atMs);
    setCells('');
    setFile(null);
  }
  return (
    <>
      {file ? (
        <ImportPreview file={file} onSaved={() => finish(file)} onStartOver={() => setFile(null)} />
      ) : (
        <ImportStart doneAtMs={doneAtMs} cells={cells} onCells={setCells} onOpened={setFile} />
      )}
      <LeaveSheet guard={guard} />
    </>
  );
}
