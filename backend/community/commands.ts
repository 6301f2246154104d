import { z } from 'zod';
import { CIRCLE_ABOUT_MAX_LENGTH, CIRCLE_NAME_MAX_LENGTH } from '@/core/community/circle';
import { BAN_DAYS, type ModerationCommand } from '@/core/community/moderation';
import { ID_PATTERN } from '@/core/community/paths';
import { kindAt, NOTE_MAX_LENGTH } from '@/core/community/report';
import { WORD_MAX_LENGTH } from '@/core/community/words';
import { keysOf } from '@/core/common/collections/records';
import type { Server } from '../common/server';
import { changeWords, saveCircle } from './directories';
import { setPinned } from './posts';
import { resolveReview } from './reviews';
import { changeUserStatus } from './userStatus';

export const id = z.string().regex(ID_PATTERN);

const text = (maxLetters: number): z.ZodString => z.string().trim().max(maxLetters);
const reason = text(NOTE_MAX_LENGTH).min(1);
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
      name: text(CIRCLE_NAME_MAX_LENGTH).min(1),
      about: text(CIRCLE_ABOUT_MAX_LENGTH),
      isClosed: z.boolean(),
    }),
  }),
  z.object({ action: z.enum(['blockWord', 'allowWord']), word: text(WORD_MAX_LENGTH).min(1).toLowerCase() }),
]);

export function runModerationCommand(server: Server, moderatorId: string, order: ModerationCommand): Promise<void> {
  if ('targetPath' in order) return resolveReview(server.db, moderatorId, order);
  if ('postId' in order) return setPinned(server.db, moderatorId, order);
  if ('userId' in order) return changeUserStatus(server, moderatorId, order);
  if ('circle' in order) return saveCircle(server.db, moderatorId, order.circle);
  return changeWords(server.db, moderatorId, order);
}
