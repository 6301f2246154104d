import { useTranslation } from 'react-i18next';
import type { ModerationCommand } from '@/core/community/moderation';
import { sendModerationCommand } from '@/stores/community/moderation';
import { useAction, type Action } from '@/components/frame/useAction';
import { toast } from '@/lib/common/toast';

/** A form passes what to do once the order is carried out, and shows a failure itself. */
export function useModerationCommand(onDone?: () => void): Action<ModerationCommand> {
  const { t } = useTranslation();
  return useAction(
    (account, order: ModerationCommand) => sendModerationCommand(account, order).then(() => order.action),
    {
      isInForm: !!onDone,
      onDone(action) {
        onDone?.();
        toast(t(`staff.done.${action}`));
      },
    },
  );
}
