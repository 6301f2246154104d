import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCompanyFunds } from '@/hooks/funds/useCompanyFunds';
import { DataFrame } from '../frame/DataFrame';
import { Prompt } from '../ui/Prompt';
import { LIST_SKELETON } from '../ui/Skeleton';
import { SubjectTitle } from '../ui/SubjectTitle';
import { BrowseFundsButton } from './BrowseFundsButton';
import { FundRow } from './FundRow';

export function CompanyFunds({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const source = useCompanyFunds(name);
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      absent={
        <Prompt picture="briefcase" title={t('company.unknown.title')} body={t('company.unknown.body')}>
          <BrowseFundsButton />
        </Prompt>
      }
      rows={{
        of: ({ rows }) => rows,
        keyOf: String,
        render: (row, { fundAt }) => <FundRow fund={fundAt(row)} marketDate={source.freshness.asOf} />,
      }}
    >
      {({ rows }) => <SubjectTitle title={name} detail={t('company.funds', { count: rows.length })} />}
    </DataFrame>
  );
}
