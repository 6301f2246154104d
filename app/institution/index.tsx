import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { InstitutionList } from '@/components/funds/stocks/InstitutionList';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function InstitutionsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('institutions.title')} parent="/funds" />}>
      <InstitutionList />
    </Screen>
  );
}
