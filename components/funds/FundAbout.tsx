import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MISSING } from '@/core/format';
import type { FundProfile } from '@/core/market/fund';
import { sizeText } from '@/locales/figures';
import { Card } from '../ui/Card';
import { FactList } from '../ui/Facts';
import { SectionTitle } from '../ui/SectionTitle';

export function FundAbout({ profile: { company, inception, sizeBn } }: { profile: FundProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fund.about')} />
      <Card>
        <FactList
          facts={[
            { label: t('fund.company'), text: company ?? MISSING },
            { label: t('fund.inception'), text: inception },
            { label: t('fund.size'), text: sizeText(t, sizeBn) },
          ]}
        />
      </Card>
    </>
  );
}
