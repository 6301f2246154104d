import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Prompt } from '../ui/Prompt';
import { DiscoverButton } from './lists/PortfolioList';

export function PortfolioGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Prompt picture="eye-off" title={t('portfolio.gone.title')} body={t('portfolio.gone.body')}>
      <DiscoverButton />
    </Prompt>
  );
}
