import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { SubjectTitle } from '../ui/SubjectTitle';
import type { NamedFund } from '@/core/funds/names';

export function FundTitle({ fund }: { fund: NamedFund }): ReactElement {
  const { t } = useTranslation();
  return <SubjectTitle title={fund.name} detail={`${fund.code} · ${t(`fundType.${fund.type}`)}`} />;
}
