import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { BAN_DAYS, type Ban, type CommandOf } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import { DAY_MS } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { isNameReserved, reservedNamePath, type ReservedName } from '@/core/user/reservedNames';
import { isOpenAccount, type User } from '@/core/user/user';
import { callError } from '../common/calls';
import { queryOf } from '../common/queries';
import type { Server } from '../common/server';
import { logAction } from './log';
import { notifyOfOutcome } from './notify';
import { requireUnchanged } from './requireUnchanged';
import { withdrawReportsBy } from './reviews';

const OUTCOMES = {
  ban: 'banned',
  unban: 'unbanned',
  approvePlanner: 'plannerApproved',
  declinePlanner: 'plannerDeclined',
  revokePlanner: 'plannerRevoked',
} as const;

/** Bans or unbans a user, or changes their planner role. Only the operator can change a moderator. */
export async function changeUserStatus(
  { db, clock }: Server,
  moderatorId: string,
  command: CommandOf<'userId'>,
): Promise<void> {
  const { action, userId } = command;
  const reason = 'reason' in command ? command.reason : '';
  const [userRef, banRef, applicationRef] = [paths.user, communityPaths.ban, communityPaths.application].map((pathOf) =>
    db.doc(pathOf(userId)),
  );
  const openReports = queryOf(
    db,
    bindQuery(communityQueries.reportsInState, { targetPath: userRef.path, state: 'open' }),
  );

  const reporterIds = await db.runTransaction(async (transaction) => {
    const [stored, application] = await transaction.getAll(userRef, applicationRef);
    const reports = action === 'ban' ? (await transaction.get(openReports)).docs : [];
    const user = stored.data() as User<Timestamp> | undefined;
    if (!isOpenAccount(user)) throw callError('gone', 'That account is closed.');
    if (user.role === 'moderator') throw callError('staffAccount', 'Moderators are changed only by the operator.');
    if ((action === 'approvePlanner' || action === 'declinePlanner') && application.get('state') !== 'pending')
      throw callError('gone', 'That application has been decided.');
    if ((action === 'recordCredential' || action === 'revokePlanner') && user.role !== 'planner')
      throw callError('gone', 'That user is no longer a planner.');
    if ('seenUntilMs' in command) requireUnchanged(command.seenUntilMs, user.bannedUntil?.toMillis() ?? null);
    if ('seenStatement' in command) requireUnchanged(command.seenStatement, application.get('statement'));
    if (action === 'approvePlanner') {
      const reservation = await transaction.get(db.doc(reservedNamePath(user.displayName)));
      if (isNameReserved(user.displayName, reservation.data() as ReservedName | undefined, userId))
        throw callError('nameReserved', 'A moderator or another planner has this name.');
    }

    switch (command.action) {
      case 'ban': {
        const until = Timestamp.fromMillis(clock() + BAN_DAYS[command.length] * DAY_MS);
        transaction.update(userRef, { bannedUntil: until });
        transaction.set(banRef, { userId, reason, until } satisfies Ban<Timestamp>);
        break;
      }
      case 'unban':
        transaction.update(userRef, { bannedUntil: null }).delete(banRef);
        break;
      case 'approvePlanner':
      case 'recordCredential': {
        const credential = { text: command.credential, checkedAt: Timestamp.fromMillis(clock()) };
        transaction.update(userRef, { role: 'planner', credential }).delete(applicationRef);
        break;
      }
      case 'declinePlanner':
        transaction.update(applicationRef, { state: 'declined', reason });
        break;
      case 'revokePlanner':
        transaction.update(userRef, { role: 'investor', credential: FieldValue.delete() });
    }
    for (const { ref } of reports) transaction.update(ref, { state: 'resolved' });
    const detail = 'credential' in command ? command.credential : reason;
    logAction(db, transaction, { action, moderatorId, subjectId: userId, detail });
    return reports.map((report) => report.get('reporterId') as string);
  });
  if (action === 'ban') await withdrawReportsBy(db, userId);
  if (action !== 'recordCredential') await notifyOfOutcome(db, [userId], { outcome: OUTCOMES[action], reason });
  await notifyOfOutcome(db, reporterIds, { outcome: 'reportUpheld' });
}
