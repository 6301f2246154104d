import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { Portfolio } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useOwnPortfolio } from '@/hooks/portfolios/usePortfolio';
import type { EditablePortfolio } from '@/lib/portfolios/reads';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { Screen } from '@/components/frame/Screen';
import { Prompt } from '@/components/ui/Prompt';

export interface EditorProps extends EditablePortfolio {
  header: ReactNode;
}

const EDITABLE_STATUSES: Record<'draft' | 'live' | 'notClosed', Portfolio<never>['status'][]> = {
  draft: ['draft'],
  live: ['live'],
  notClosed: ['draft', 'live'],
};

interface OwnPortfolioLoaderProps {
  /** What the portfolio must be for this editor to change it. */
  needs: keyof typeof EDITABLE_STATUSES;
  header: ReactNode;
  Editor: (props: EditorProps) => ReactElement;
}

/** Opens an editor on the route's portfolio if it is the user's own, or says why it cannot. */
export function OwnPortfolioLoader({ needs, header, Editor }: OwnPortfolioLoaderProps): ReactElement {
  const { t } = useTranslation();
  const source = useOwnPortfolio(useLocalSearchParams<{ id: string }>().id);
  if (source.data && EDITABLE_STATUSES[needs].includes(source.data.portfolio.status))
    return <Editor {...source.data} header={header} />;
  const lockedPrompt = (
    <Prompt picture="lock" title={t('portfolio.locked.title')} body={t(`portfolio.locked.${needs}`)}>
      <GuestSignInButton />
    </Prompt>
  );
  return (
    <Screen header={header}>
      <DataFrame hasNoFigures source={source} skeleton={['line', 'card', 'card']} absent={lockedPrompt}>
        {() => lockedPrompt}
      </DataFrame>
    </Screen>
  );
}
