import { HOUR_MS } from '../common/dates';
import { communityPaths } from './paths';

export const MAX_POST_LENGTH = 2000;
export const MAX_REPLY_LENGTH = 500;
export const MAX_TAGS = 5;

/** What staff can hide. Hidden with no reason, it awaits their review. */
export interface Hideable {
  status: 'visible' | 'hidden';
  hiddenReason: string | null;
}

export const VISIBLE: Hideable = { status: 'visible', hiddenReason: null };

export interface Post<Instant> extends Hideable {
  id: string;
  circleId: string;
  /** As it was when posted, so that a list across circles need not read each. */
  circleName: string;
  authorId: string;
  text: string;
  /** Paths of documents, since there is no storage service. */
  imageUrls: string[];
  tags: string[];
  likeCount: number;
  replyCount: number;
  pinned: boolean;
  createdAt: Instant;
  /** What the hot order sorts by. See `hotAtMs`. */
  hotAt: Instant;
  countedAt?: { likeCount?: Instant };
}

export interface Reply<Instant> extends Hideable {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  createdAt: Instant;
}

export interface Like<Instant> {
  postId: string;
  at: Instant;
}

/** A JPEG in base64, at two sizes. */
export interface Photo {
  full: string;
  thumbnail: string;
}

export interface ImageDoc {
  jpeg: string;
}

export interface ThumbnailsDoc {
  jpegs: string[];
}

const HEAT_HALF_LIFE_MS = 12 * HOUR_MS;
const LIKES_PER_REPLY = 2;

/**
 * The sort key of the Hot feed. Each doubling of a post's likes and replies counts as much as being 12 hours newer, so
 * the key need not be recomputed as time passes.
 */
export function hotAtMs(createdAtMs: number, counts: Pick<Post<never>, 'likeCount' | 'replyCount'>): number {
  const heat = 1 + counts.likeCount + LIKES_PER_REPLY * counts.replyCount;
  return createdAtMs + Math.round(HEAT_HALF_LIFE_MS * Math.log2(heat));
}

/** Adds the user's own like if the server has not counted it yet. */
export function likeCountWith(post: Post<number>, mine: Like<number> | undefined): number {
  return post.likeCount + (mine && mine.at > (post.countedAt?.likeCount ?? 0) ? 1 : 0);
}

export type PostContent = Pick<Post<never>, 'id' | 'circleId' | 'circleName' | 'authorId' | 'text' | 'tags'>;

/** A new post and its images, by path, the post first. */
export function newPostDocs<Instant>(
  content: PostContent,
  photos: readonly Photo[],
  now: Instant,
): Record<string, object> {
  const images = photos.map(({ full }, index): [string, ImageDoc] => [
    communityPaths.image(content.id, index),
    { jpeg: full },
  ]);
  const post: Post<Instant> = {
    ...content,
    ...VISIBLE,
    imageUrls: images.map(([path]) => path),
    likeCount: 0,
    replyCount: 0,
    pinned: false,
    createdAt: now,
    hotAt: now,
  };
  const thumbnails: ThumbnailsDoc = { jpegs: photos.map(({ thumbnail }) => thumbnail) };
  return {
    [communityPaths.post(content.id)]: post,
    ...Object.fromEntries(images),
    ...(photos.length > 0 && { [communityPaths.thumbnails(content.id)]: thumbnails }),
  };
}

/** Characters as people count them: an emoji or a rare Chinese one is one, where `length` says two. */
export function lengthOf(text: string): number {
  return [...text].length;
}
