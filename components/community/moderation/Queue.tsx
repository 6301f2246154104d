import { useState, type ReactElement } from 'react';
import type { Review } from '@/core/community/report';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useReviews } from '@/hooks/community/useModeration';
import { PagedList } from '@/components/frame/PagedList';
import { BanSheet } from './BanSheet';
import { ReasonSheet } from './ReasonSheet';
import { ReviewCard } from './ReviewCard';

export function Queue({ state }: Pick<Review<never>, 'state'>): ReactElement {
  const { t } = useTranslation();
  const [hiding, setHiding] = useState<string | null>(null);
  const [banning, setBanning] = useState<string | null>(null);
  return (
    <>
      <PagedList
        list={useReviews(state)}
        keyOf={({ targetPath }) => targetPath}
        render={(review) => (
          <ReviewCard review={review} onHide={() => setHiding(review.targetPath)} onBan={setBanning} />
        )}
        empty={{ picture: 'check-circle', title: t(`staff.queue.none.${state}`), body: t('staff.queue.advice') }}
      />
      {hiding !== null && (
        <ReasonSheet command={{ action: 'hide', targetPath: hiding }} onClose={() => setHiding(null)} />
      )}
      {banning !== null && <BanSheet userId={banning} onClose={() => setBanning(null)} />}
    </>
  );
}
