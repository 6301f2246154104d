export type FollowTarget = 'portfolio' | 'user';

/** `users/{userId}/follows/{targetType}~{targetId}` */
export interface Follow<Instant> {
  userId: string;
  targetType: FollowTarget;
  targetId: string;
  createdAt: Instant;
}

export function followPath(uid: string, targetType: FollowTarget, targetId: string): string {
  return `users/${uid}/follows/${targetType}~${targetId}`;
}

export const MAX_PEOPLE_FOLLOWED = 150;
