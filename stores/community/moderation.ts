import { MODERATE, type ModerationCommand } from '@/core/community/moderation';
import { callServer } from '@/lib/common/firebase/calls';
import { queryClient } from '@/lib/common/queries';
import { actAs, type Account } from '../user/session';

/** An order can change anything that is on screen, and a refusal means that the screen was out of date. */
export async function sendModerationCommand(account: Account, command: ModerationCommand): Promise<void> {
  await actAs(account, () => callServer(MODERATE, command)).finally(() => void queryClient.invalidateQueries());
}
