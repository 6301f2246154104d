import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fund } from '@/core/funds/fund';
import { Scorecard } from '../scores/Scorecard';

export function FundScore({ fund }: { fund: Fund }): ReactElement {
  const { t } = useTranslation();
  return (
    <Scorecard
      of="fundScore"
      score={fund.score}
      parts={fund.scoreParts}
      basis={t(`score.basis.${fund.scoreBasis}`, { type: t(`fundType.${fund.type}`) })}
    />
  );
}
