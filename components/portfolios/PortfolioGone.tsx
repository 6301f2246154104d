import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
