import type { ReactElement } from 'react';
import { isSimulated, type Evidence } from '@/core/community/evidence/evidence';
import { Tag } from '@/components/ui/Tag';
import { useTranslation } from '@/hooks/common/useTranslation';

/** Says whether figures are simulated or a record. It goes wherever they do. */
export function EvidenceTag({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const label = t(`evidence.kind.${evidence.kind}`);
  return isSimulated(evidence) ? (
    <Tag icon="cpu" tone="warning" label={label} />
  ) : (
    <Tag icon="check-circle" tone="accent" label={label} />
  );
}
