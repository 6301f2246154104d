import { useTranslation } from 'react-i18next';
import { REFUSALS } from '@/core/community/moderation';
import { errorKindOf, serverReasonOf } from '@/lib/common/errors';
import { NotSentError } from '@/stores/community/writing';

/** Puts into words why something that the user sent was not taken. */
export function useWriteFailure(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof NotSentError) return t(`writing.${error.reason}`, { word: error.word });
    const reason = REFUSALS.find((each) => each === serverReasonOf(error));
    return reason ? t(`writing.refusal.${reason}`) : t(`errorKind.${errorKindOf(error)}`);
  };
}
