export type StaffAction =
  | 'hide'
  | 'autoHide'
  | 'restore'
  | 'dismiss'
  | 'pin'
  | 'unpin'
  | 'feature'
  | 'unfeature'
  | 'ban'
  | 'unban'
  | 'saveCircle'
  | 'approvePlanner'
  | 'recordCredential'
  | 'declinePlanner'
  | 'revokePlanner'
  | 'blockWord'
  | 'allowWord'
  | 'grantModerator'
  | 'revokeModerator'
  | 'saveSession'
  | 'startSession'
  | 'endSession'
  | 'deleteSession'
  | 'saveCourse'
  | 'deleteCourse'
  | 'saveLesson'
  | 'moveLesson'
  | 'deleteLesson';

export const MODERATION_LOG = 'moderationLog';

/** People appear only in the two id fields, which their account's deletion clears. */
export interface ModerationLogEntry<Instant> {
  id: string;
  action: StaffAction;
  /** Null for the server and the operator. */
  moderatorId: string | null;
  /** The user who was acted on, or whose words were. */
  subjectId: string | null;
  /** The reason given, or the name of what was changed. */
  detail: string;
  at: Instant;
}
