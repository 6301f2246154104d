import type { ReactElement } from 'react';
import type { Evidence } from '@/core/community/evidence/evidence';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCardPreview } from '@/hooks/community/useEvidence';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { EvidencePanel } from './EvidencePanel';

export function DraftEvidence({ evidence, onRemove }: { evidence: Evidence; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const preview = useCardPreview(evidence);
  return (
    <>
      {preview.data === undefined && <DataPlaceholder source={preview} skeleton={['card']} />}
      {preview.data === null && <Notice tone="warning" text={t('evidence.noResult')} />}
      {preview.data && <EvidencePanel evidence={evidence} card={preview.data} />}
      <PillRow>
        <Pill icon="x" label={t('evidence.remove')} onPress={onRemove} />
      </PillRow>
    </>
  );
}
