import { z } from 'zod';
import { MAX_CIRCLE_ABOUT_LENGTH, MAX_CIRCLE_NAME_LENGTH } from '@/core/community/circle';
import { BAN_DAYS, type ModerationCommand } from '@/core/community/moderation';
import { ID_PATTERN } from '@/core/community/paths';
import { targetKindOfPath, MAX_REPORT_NOTE_LENGTH } from '@/core/community/report';
import { MAX_WORD_LENGTH, withPlainGaps } from '@/core/community/words';
import { keysOf } from '@/core/common/collections/records';
import { MAX_CREDENTIAL_LENGTH } from '@/core/user/user';
import type { Server } from '../common/server';
import { changeWords, saveCircle } from './directories';
import { promotePost } from './posts';
import { resolveReview } from './reviews';
import { changeUserStatus } from './userStatus';

export const id = z.string().regex(ID_PATTERN);

const text = (maxLength: number): z.ZodString => z.string().trim().max(maxLength);
const reason = text(MAX_REPORT_NOTE_LENGTH).min(1);
const targetPath = text(200).refine(targetKindOfPath);
const seenUntilMs = z.number().nullish();
const circle = z.object({
  id,
  name: text(MAX_CIRCLE_NAME_LENGTH).min(1),
  about: text(MAX_CIRCLE_ABOUT_LENGTH),
  isClosed: z.boolean(),
});
// A word of invisible characters would match every text.
const word = text(MAX_WORD_LENGTH).toLowerCase().refine(withPlainGaps);

export const commandSchema: z.ZodType<ModerationCommand> = z.discriminatedUnion('action', [
  z.object({ action: z.literal('hide'), targetPath, reason }),
  z.object({ action: z.enum(['restore', 'dismiss']), targetPath, seenReason: z.string().nullish() }),
  z.object({ action: z.enum(['pin', 'unpin', 'feature', 'unfeature']), postId: id }),
  z.object({ action: z.literal('ban'), userId: id, length: z.enum(keysOf(BAN_DAYS)), reason, seenUntilMs }),
  z.object({ action: z.literal('unban'), userId: id, seenUntilMs }),
  z.object({
    action: z.enum(['approvePlanner', 'recordCredential']),
    userId: id,
    credential: text(MAX_CREDENTIAL_LENGTH).min(1),
    seenStatement: z.string().optional(),
  }),
  z.object({ action: z.enum(['declinePlanner', 'revokePlanner']), userId: id, reason }),
  z.object({ action: z.literal('saveCircle'), circle, seenCircle: circle.optional() }),
  z.object({ action: z.enum(['blockWord', 'allowWord']), word }),
]);

export function runModerationCommand(server: Server, moderatorId: string, command: ModerationCommand): Promise<void> {
  if ('targetPath' in command) return resolveReview(server.db, moderatorId, command);
  if ('postId' in command) return promotePost(server.db, moderatorId, command);
  if ('userId' in command) return changeUserStatus(server, moderatorId, command);
  if ('circle' in command) return saveCircle(server.db, moderatorId, command.circle, command.seenCircle);
  return changeWords(server.db, moderatorId, command);
}
