import { useState, type ReactElement } from 'react';
import type { Portfolio } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundNames } from '@/hooks/funds/useFundNames';
import { useOwnPortfolios } from '@/hooks/portfolios/usePortfolios';
import { useSession } from '@/stores/user/session';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { Prompt } from '@/components/ui/Prompt';
import { DeleteDraftSheet } from '../editors/DeleteDraftSheet';
import { DraftCard } from './DraftCard';
import { DiscoverButton, PortfolioList, RunBacktestButton } from './PortfolioList';
import { PublishSheet } from '../editors/PublishSheet';
import { RecordCard } from './RecordCard';

export function MyPortfolios(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  const source = useOwnPortfolios();
  const [draftToDelete, setDraftToDelete] = useState<Portfolio<number> | null>(null);
  const [draftToPublish, setDraftToPublish] = useState<Portfolio<number> | null>(null);
  const nameOf = useFundNames(!!draftToPublish || !!source.data?.docs.some(({ status }) => status === 'draft'));
  return (
    <>
      <PortfolioList
        source={source}
        render={(each) =>
          each.status === 'draft' ? (
            <DraftCard
              draft={each}
              nameOf={nameOf}
              onPublish={() => setDraftToPublish(each)}
              onDelete={() => setDraftToDelete(each)}
            />
          ) : (
            <RecordCard record={each} />
          )
        }
      >
        <Prompt
          picture="pie-chart"
          title={t('drafts.empty.title')}
          body={t(isGuest ? 'drafts.empty.guestBody' : 'drafts.empty.body')}
        >
          <RunBacktestButton />
          {isGuest ? <GuestSignInButton /> : <DiscoverButton />}
        </Prompt>
      </PortfolioList>
      {draftToDelete && <DeleteDraftSheet draft={draftToDelete} onClose={() => setDraftToDelete(null)} />}
      {draftToPublish && (
        <PublishSheet draft={draftToPublish} nameOf={nameOf} onClose={() => setDraftToPublish(null)} />
      )}
    </>
  );
}
