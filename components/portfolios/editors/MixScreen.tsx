import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@/core/portfolios/portfolio';
import type { MixForm } from '@/hooks/portfolios/useMixForm';
import { useOwnPortfolio } from '@/hooks/portfolios/usePortfolio';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { MixEditor } from '../backtest/MixEditor';
import { DataFrame } from '@/components/frame/DataFrame';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Screen } from '@/components/frame/Screen';
import { Prompt } from '@/components/ui/Prompt';

export interface EditorProps {
  portfolio: Portfolio<number>;
  header: ReactNode;
}

interface MixScreenProps {
  portfolioKey: string;
  /** The only status that this editor can change. */
  status: 'draft' | 'live';
  header: ReactNode;
  Editor: (props: EditorProps) => ReactElement;
}

/** Opens an editor on one of the user's own portfolios, or says why it cannot. */
export function MixScreen({ portfolioKey, status, header, Editor }: MixScreenProps): ReactElement {
  const { t } = useTranslation();
  const source = useOwnPortfolio(portfolioKey);
  if (source.data?.status === status) return <Editor portfolio={source.data} header={header} />;
  const lockedPrompt = (
    <Prompt picture="lock" title={t('portfolio.locked.title')} body={t(`portfolio.locked.${status}`)}>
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

export function MixFields({ form }: { form: MixForm }): ReactElement {
  return (
    <>
      <MixEditor
        weights={form.weights}
        nameOf={form.nameOf}
        errorOf={form.errorOf}
        onChange={(weights) => form.change({ weights })}
      />
      <LeaveSheet guard={form.guard} />
    </>
  );
}
