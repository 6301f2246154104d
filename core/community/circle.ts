import type { Fund } from '../funds/fund';

export const MAX_CIRCLE_NAME_LENGTH = 60;
export const MAX_CIRCLE_ABOUT_LENGTH = 120;
export const MAX_TOPICS = 200;
export const MAX_JOINED_CIRCLES = 100;
export const MAX_PINNED_POSTS = 3;

export interface Circle {
  id: string;
  name: string;
  about: string;
  fundCode: string | null;
  memberCount: number;
  postCount: number;
  /** It can be read, but takes no new posts or members and is not listed. */
  isClosed: boolean;
}

export type Topic = Pick<Circle, 'id' | 'name' | 'about' | 'isClosed'>;

/** `directories/topics`: every circle that is not a fund's, so that a search costs one read. */
export interface Topics {
  topics: Topic[];
}

const FUND_PREFIX = 'fund-';

export function fundCircleId(fundCode: string): string {
  return FUND_PREFIX + fundCode;
}

export function fundCodeOfCircle(id: string): string | null {
  return id.startsWith(FUND_PREFIX) ? id.slice(FUND_PREFIX.length) : null;
}

export function newCircle(topic: Topic): Circle {
  return { ...topic, fundCode: fundCodeOfCircle(topic.id), memberCount: 0, postCount: 0 };
}

/** Every fund has a circle. The server stores it at its first member or post. */
export function newFundCircle({ code, name }: Pick<Fund, 'code' | 'name'>): Circle {
  return newCircle({ id: fundCircleId(code), name, about: '', isClosed: false });
}
