import { communityPaths, idOfPath } from './paths';

export const REPORT_REASONS = ['spam', 'scam', 'abuse', 'misleading', 'other'] as const;
export const REPORTS_TO_HIDE = 3;
export const MAX_REPORT_NOTE_LENGTH = 200;

export type ReportReason = (typeof REPORT_REASONS)[number];

const TARGET_PATTERNS = {
  post: /^posts\/[\w-]+$/,
  reply: /^posts\/[\w-]+\/replies\/[\w-]+$/,
  comment: /^liveSessions\/[\w-]+\/comments\/[\w-]+$/,
  portfolio: /^users\/[\w-]+\/portfolios\/[\w-]+$/,
  user: /^users\/[\w-]+$/,
};

export type TargetKind = keyof typeof TARGET_PATTERNS;

/** Something that can be reported. A user is their own author. */
export interface ReportTarget {
  kind: TargetKind;
  path: string;
  authorId: string;
}

export function targetKindOfPath(path: string): TargetKind | undefined {
  return (Object.keys(TARGET_PATTERNS) as TargetKind[]).find((kind) => TARGET_PATTERNS[kind].test(path));
}

export function postIdOfPath(path: string): string | null {
  return path.startsWith('posts/') ? path.split('/')[1] : null;
}

/** The fields that moderation reads, of whichever kind of document was reported. */
export interface Reported {
  id: string;
  authorId?: string;
  userId?: string;
  ownerId?: string;
  /** A portfolio's is live or closed, so only its `hiddenReason` says that it is hidden. */
  status?: string;
  hiddenReason?: string | null;
  deleted?: boolean;
  title?: string;
  name?: string;
  text?: string;
}

/** The spec names a post's writer `authorId`, a comment's `userId` and a portfolio's `ownerId`. */
export function authorIdOf(target: Reported): string {
  return target.authorId ?? target.userId ?? target.ownerId ?? target.id;
}

export function isHidden({ status, hiddenReason }: Reported): boolean {
  return status === 'hidden' || !!hiddenReason;
}

/** Hidden by reports alone, with no moderator's decision yet. */
export function awaitsReview({ status, hiddenReason }: Reported): boolean {
  return status === 'hidden' && hiddenReason === null;
}

export interface ReportDetails {
  reason: ReportReason;
  note: string;
}

/** Its id is its target's path, so a user reports a thing once. A person can be reported again once it is resolved. */
export interface Report<Instant> extends ReportDetails {
  id: string;
  targetPath: string;
  postId: string | null;
  reporterId: string;
  state: 'open' | 'resolved';
  createdAt: Instant;
}

export function newReport<Instant>(
  reporterId: string,
  targetPath: string,
  details: ReportDetails,
  createdAt: Instant,
): Report<Instant> {
  const id = idOfPath(communityPaths.report(reporterId, targetPath));
  return { id, targetPath, postId: postIdOfPath(targetPath), reporterId, ...details, state: 'open', createdAt };
}

/** `reviews/{target}`: an entry in the moderators' queue, or in their list of what is hidden. It names no reporter. */
export interface Review<Instant> {
  targetPath: string;
  state: 'open' | 'hidden';
  openCount: number;
  /** The first few. */
  complaints: ReportDetails[];
  at: Instant;
}
