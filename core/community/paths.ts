/** Turns a path into a document id, as for the report on a post: `posts/p1` becomes `posts~p1`. */
function keyOf(path: string): string {
  return path.replaceAll('/', '~');
}

export const communityPaths = {
  circle: (id: string): string => `circles/${id}`,
  topics: 'directories/topics',
  blockedWords: 'directories/blockedWords',
  post: (id: string): string => `posts/${id}`,
  image: (postId: string, index: number): string => `posts/${postId}/images/${index}`,
  thumbnails: (postId: string): string => `posts/${postId}/images/thumbnails`,
  reply: (postId: string, id: string): string => `posts/${postId}/replies/${id}`,
  like: (uid: string, postId: string): string => `users/${uid}/likes/${postId}`,
  replyLike: (uid: string, postId: string, replyId: string): string => `users/${uid}/replyLikes/${postId}~${replyId}`,
  portfolioEvent: (id: string): string => `portfolioEvents/${id}`,
  saved: (uid: string): string => `users/${uid}/lists/saved`,
  memberships: (uid: string): string => `users/${uid}/lists/memberships`,
  following: (uid: string): string => `users/${uid}/lists/following`,
  blocks: (uid: string): string => `users/${uid}/lists/blocks`,
  report: (uid: string, targetPath: string): string => `users/${uid}/reports/${keyOf(targetPath)}`,
  review: (targetPath: string): string => `reviews/${keyOf(targetPath)}`,
  application: (uid: string): string => `applications/${uid}`,
  ban: (uid: string): string => `bans/${uid}`,
} as const;

export function idOfPath(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** What the rules take as an id. A link may hold anything else, such as a slash. */
export const ID_PATTERN = /^[\w-]{1,64}$/;
