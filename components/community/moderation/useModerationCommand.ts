import type { ModerationCommand } from '@/core/community/moderation';
import { sendModerationCommand } from '@/stores/community/moderation';
import type { AsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { toast } from '@/lib/common/toast';

/** A form passes `onDone`, and shows its own error. Without it this serves a list, whose rows act independently. */
export function useModerationCommand(onDone?: () => void): AsyncAction<ModerationCommand> {
  const { t } = useTranslation();
  return useWrite(sendModerationCommand, {
    showsError: !!onDone,
    canOverlap: !onDone,
    onDone(_, { action }) {
      onDone?.();
      toast(t(`staff.done.${action}`));
    },
  });
}
