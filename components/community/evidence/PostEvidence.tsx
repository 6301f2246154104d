import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Evidence } from '@/core/community/evidence/evidence';
import type { Post } from '@/core/community/post';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePostCard } from '@/hooks/community/useEvidence';
import { Notice } from '@/components/ui/Notice';
import { EvidencePanel } from './EvidencePanel';
import { evidenceHref } from './links';
import { SincePostedPanel } from './SincePostedPanel';

interface PostEvidenceProps {
  post: Post<number>;
  evidence: Evidence;
  /** It needs the funds' NAVs, so only the post's own screen shows it. */
  showsSincePosted?: boolean;
}

export function PostEvidence({ post, evidence, showsSincePosted }: PostEvidenceProps): ReactElement {
  const { t } = useTranslation();
  const card = usePostCard(post);
  if (!card) return <Notice tone="information" text={t(card === null ? 'evidence.noResult' : 'evidence.pending')} />;
  return (
    <>
      <EvidencePanel evidence={evidence} card={card} onPress={() => router.push(evidenceHref(evidence))} />
      {showsSincePosted && <SincePostedPanel evidence={evidence} postedAtMs={post.createdAt} />}
    </>
  );
}
