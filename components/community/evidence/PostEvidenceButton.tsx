import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { fundCodesOfEvidence, type Evidence } from '@/core/community/evidence/evidence';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { attachEvidence } from '@/stores/community/postDrafts';
import { Pill } from '@/components/ui/Pill';
import { CirclePicker } from '../circles/CirclePicker';

/** "Post this": asks for a circle, and opens its composer with the result attached. */
export function PostEvidenceButton({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const isBanned = useIsBanned();
  const [isPicking, setIsPicking] = useState(false);
  const attach = useWrite(({ uid }, circleId: string) => Promise.resolve(attachEvidence(uid, circleId, evidence)), {
    onDone: (_, circleId) => router.push(`/compose/${circleId}`),
  });
  return (
    <>
      <Pill icon="edit-3" label={t('evidence.post')} isDisabled={isBanned} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <CirclePicker
          fundCode={fundCodesOfEvidence(evidence).at(0)}
          onPick={attach.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
