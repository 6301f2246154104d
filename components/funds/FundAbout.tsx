import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTwoDecimals, MISSING } from '@/core/format';
import type { FundProfile } from '@/core/market/fund';
import { Card } from '../ui/Card';
import { FactList } from '../ui/Facts';
import { SectionTitle } from '../ui/SectionTitle';

export function FundAbout({ profile: { company, inception, sizeBn } }: { profile: FundProfile }): ReactElement {
  const { t } = useTranslation();
  // English counts in billions or millions, and Chinese in yi, which is a hundred million.
  const sizeText = (billions: number): string =>
    t(billions < 1 ? 'fund.smallSize' : 'fund.largeSize', {
      billions: formatTwoDecimals(billions),
      millions: formatTwoDecimals(billions * 1000),
      yi: formatTwoDecimals(billions * 10),
    });
  return (
    <>
      <SectionTitle title={t('fund.about')} />
      <Card>
        <FactList
          facts={[
            { label: t('fund.company'), text: company ?? MISSING },
            { label: t('fund.inception'), text: inception },
            { label: t('fund.size'), text: sizeBn === null ? MISSING : sizeText(sizeBn) },
          ]}
        />
      </Card>
    </>
  );
}
