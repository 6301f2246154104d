import { shanghaiDateTime } from '../common/dates';

export const NEWS_PAGE_SIZE = 10;

/** `news/{id}` */
export interface NewsItem {
  id: string;
  title: string;
  body: string;
  source: string;
  /** ISO 8601 in UTC, which sorts as text. */
  publishedAt: string;
}

export function publishedTime({ publishedAt }: NewsItem): string {
  return shanghaiDateTime(Date.parse(publishedAt));
}
