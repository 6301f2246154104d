import { MINUTE_MS } from '@/core/common/dates';
import type { SharedFile } from './share';

/** A browser downloads the file. */
export function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return Promise.resolve();
}
