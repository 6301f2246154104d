import type { ReactElement } from 'react';
import type { Fund } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { peersText } from '../../kindText';
import { Scorecard } from '../../scores/Scorecard';

export function FundScore({ fund }: { fund: Fund }): ReactElement {
  const { t } = useTranslation();
  const basis = t(`score.basis.${fund.scoreBasis}`, { type: peersText(t, fund) });
  const isOnReturnAlone = fund.type === 'money' && fund.score !== null;
  return (
    <Scorecard
      of="fundScore"
      score={fund.score}
      parts={isOnReturnAlone ? null : fund.scoreParts}
      basis={isOnReturnAlone ? t('score.onReturnAlone', { basis }) : basis}
    />
  );
}
