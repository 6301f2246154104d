import { MODERATE, type ModerationCommand } from '@/core/community/moderation';
import { callServer } from '@/lib/common/firebase/calls';
import { queryClient } from '@/lib/common/queries';
import { actAs, type Account } from '../user/session';

/** Reloads everything afterwards: a command can change any screen, and an error may mean that this one is outdated. */
export async function sendModerationCommand(account: Account, command: ModerationCommand): Promise<void> {
  await actAs(account, () => callServer(MODERATE, command)).finally(() => void queryClient.invalidateQueries());
}
