import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { fundCircleId } from '@/core/community/circle';
import type { FundPeriod } from '@/core/funds/analysis/fundPeriod';
import { PostEvidenceButton } from '@/components/community/evidence/PostEvidenceButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ComparePill } from '../../compare/ComparePill';
import { openCircle } from '@/components/links';
import { Pill, PillRow } from '@/components/ui/Pill';
import type { NamedFund } from '@/core/funds/names';

export function FundPills({ fund: { code, name }, period }: { fund: NamedFund; period: FundPeriod }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillRow>
      <ComparePill kind="funds" item={{ id: code, name }} />
      <Pill
        icon="repeat"
        label={t('dca.short')}
        onPress={() => router.push({ pathname: '/dca', params: { fund: code } })}
      />
      <Pill icon="message-circle" label={t('circle.open')} onPress={() => openCircle(fundCircleId(code))} />
      <PostEvidenceButton evidence={{ kind: 'funds', fundCodes: [code], period }} />
    </PillRow>
  );
}
