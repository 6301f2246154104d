import type { ReactElement } from 'react';
import { MISSING } from '@/core/common/format';
import type { FundProfile } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { sizeText } from '@/locales/text/figures';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function FundAbout({ profile: { company, inception, sizeBn } }: { profile: FundProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fund.about')} />
      <Card>
        <FactList
          facts={[
            { label: t('fund.company'), text: company ?? MISSING },
            { label: t('fund.inception'), text: inception ?? MISSING },
            { label: t('fund.size'), text: sizeText(t, sizeBn) },
          ]}
        />
      </Card>
    </>
  );
}
