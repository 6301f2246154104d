import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Prompt } from '../ui/Prompt';

export function NoDataYet(): ReactElement {
  const { t } = useTranslation();
  return <Prompt picture="inbox" title={t('frame.noData.title')} body={t('frame.noData.body')} />;
}
