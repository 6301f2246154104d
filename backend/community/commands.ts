import { z } from 'zod';
import { MAX_CIRCLE_ABOUT_LENGTH, MAX_CIRCLE_NAME_LENGTH } from '@/core/community/circle';
import { BAN_DAYS, type ModerationCommand } from '@/core/community/moderation';
import { ID_PATTERN } from '@/core/community/paths';
import { kindAt, MAX_REPORT_NOTE_LENGTH } from '@/core/community/report';
import { MAX_WORD_LENGTH } from '@/core/community/words';
import { keysOf } from '@/core/common/collections/records';
import type { Server } from '../common/server';
import { changeWords, saveCircle } from './directories';
import { setPinned } from './posts';
import { resolveReview } from './reviews';
import { changeUserStatus } from './userStatus';

export const id = z.string().regex(ID_PATTERN);

const text = (maxLength: number): z.ZodString => z.string().trim().max(maxLength);
const reason = text(MAX_REPORT_NOTE_LENGTH).min(1);
const targetPath = text(200).refine(kindAt);

export const commandSchema: z.ZodType<ModerationCommand> = z.discriminatedUnion('action', [
  z.object({ action: z.literal('hide'), targetPath, reason }),
  z.object({ action: z.enum(['restore', 'dismiss']), targetPath }),
  z.object({ action: z.enum(['pin', 'unpin']), postId: id }),
  z.object({ action: z.literal('ban'), userId: id, length: z.enum(keysOf(BAN_DAYS)), reason }),
  z.object({ action: z.enum(['unban', 'approvePlanner']), userId: id }),
  z.object({ action: z.enum(['declinePlanner', 'revokePlanner']), userId: id, reason }),
  z.object({
    action: z.literal('saveCircle'),
    circle: z.object({
      id,
      name: text(MAX_CIRCLE_NAME_LENGTH).min(1),
      about: text(MAX_CIRCLE_ABOUT_LENGTH),
      isClosed: z.boolean(),
    }),
  }),
  z.object({ action: z.enum(['blockWord', 'allowWord']), word: text(MAX_WORD_LENGTH).min(1).toLowerCase() }),
]);

export function runModerationCommand(server: Server, moderatorId: string, command: ModerationCommand): Promise<void> {
  if ('targetPath' in command) return resolveReview(server.db, moderatorId, command);
  if ('postId' in command) return setPinned(server.db, moderatorId, command);
  if ('userId' in command) return changeUserStatus(server, moderatorId, command);
  if ('circle' in command) return saveCircle(server.db, moderatorId, command.circle);
  return changeWords(server.db, moderatorId, command);
}
