import type { ReactElement } from 'react';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { Notice } from '../ui/Notice';

/** Tells a banned user why this screen's buttons are disabled. */
export function BanNotice(): ReactElement | null {
  const restriction = useWriteRestriction();
  return restriction?.cause === 'banned' ? <Notice tone="warning" text={restriction.text} /> : null;
}
