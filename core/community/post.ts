import { HOUR_MS } from '../common/dates';
import type { EvidenceCard } from './evidence/card';
import type { Evidence } from './evidence/evidence';
import { communityPaths } from './paths';
import { excerptOf } from './text';

export const MAX_POST_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_TAGS = 5;
export const MAX_CORRECTIONS = 3;
export const MAX_CORRECTION_LENGTH = 300;
export const MAX_SAVED_POSTS = 500;

/** What staff can hide. Hidden with no reason, it awaits their review. */
export interface Hideable {
  status: 'visible' | 'hidden';
  hiddenReason: string | null;
}

export const VISIBLE: Hideable = { status: 'visible', hiddenReason: null };

/** What can be liked. The server sets both fields. */
export interface Liked<Instant> {
  likeCount?: number;
  countedAt?: { likeCount?: Instant };
}

export interface Correction<Instant> {
  text: string;
  at: Instant;
}

export interface Post<Instant> extends Hideable, Liked<Instant> {
  id: string;
  circleId: string;
  /** As it was when posted, so that a list across circles need not read each. */
  circleName: string;
  authorId: string;
  title?: string;
  text: string;
  /** Keyed by their order from "0", because a list cannot hold a server timestamp. They are only ever added. */
  corrections?: Record<string, Correction<Instant>>;
  /** Paths of documents, since there is no storage service. */
  imageUrls: string[];
  tags: string[];
  evidence?: Evidence | null;
  likeCount: number;
  replyCount: number;
  pinned: boolean;
  createdAt: Instant;
  /** What the hot order sorts by. See `hotAtMs`. */
  hotAt: Instant;
  /** Its own circle at first. The server adds the funds and managers that it is about. See `listIdsOf`. */
  listedIn?: string[];
  /** Only the server writes the rest. */
  searchKey?: string;
  isFeatured?: boolean;
  plannerReplyCount?: number;
  /** The evidence's figures. It is absent until they are worked out, and null if its inputs give none. */
  card?: EvidenceCard | null;
}

export interface Like<Instant> {
  postId: string;
  at: Instant;
}

/** A picture in base64, at two sizes. It is a JPEG, or a WebP where Android had to keep its transparency. */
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
export function likeCountWith({ likeCount = 0, countedAt }: Liked<number>, mine: Like<number> | undefined): number {
  return likeCount + (mine && mine.at > (countedAt?.likeCount ?? 0) ? 1 : 0);
}

/** What to call a post: its title, or else the start of its text. */
export function headingOf({ title, text }: Pick<Post<never>, 'title' | 'text'>): string {
  return excerptOf(title || text, MAX_TITLE_LENGTH);
}

export type PostContent = Pick<
  Post<never>,
  'id' | 'circleId' | 'circleName' | 'authorId' | 'title' | 'text' | 'tags' | 'evidence'
>;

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
    title: '',
    evidence: null,
    ...content,
    ...VISIBLE,
    listedIn: [content.circleId],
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
