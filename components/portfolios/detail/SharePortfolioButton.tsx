import type { ReactElement } from 'react';
import { mixOf } from '@/core/portfolios/portfolio';
import { usePerson } from '@/hooks/community/usePerson';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import type { Freshness } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { returnLines } from '@/components/charts/returnLines';
import { Text } from '@/components/ui/Text';
import { performanceFacts } from '../backtest/performanceFacts';
import { activePeriodText, ageFact, beforeFeesFact, missingFeesText, portfolioName, returnFact } from '../figures';
import { portfolioHref } from '../links';
import { ShareResultButton } from '../ShareResultButton';

export function SharePortfolioButton({ view, freshness }: { view: PortfolioView; freshness: Freshness }): ReactElement {
  const { t } = useTranslation();
  const { record, curve, curveAfterFees, benchmark, nameOf } = view;
  const owner = usePerson(record.ownerId).data;
  const mix = mixOf(record.target);
  const [, drawdown] = performanceFacts(t, record.performance);
  return (
    <ShareResultButton
      kind={record.status === 'closed' ? 'closed-portfolio' : 'portfolio'}
      path={record.isPublic ? portfolioHref(record) : null}
      title={portfolioName(t, record)}
      detail={[owner?.displayName, activePeriodText(t, record)].filter(Boolean).join(' · ')}
      headline={returnFact(t, record)}
      facts={[beforeFeesFact(t, record), drawdown, ageFact(t, record)]}
      measure="return"
      lines={returnLines(t('fees.after'), curveAfterFees, curve.days, benchmark, { label: t('fees.before'), curve })}
      asOf={record.valuedOn ?? freshness.asOf}
      caveats={[freshness.label, missingFeesText(t, record.codesWithoutFees.map(nameOf))]}
    >
      <Text kind="fine" tone="supporting">
        {t('portfolio.latestTarget')}
      </Text>
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={nameOf} />
    </ShareResultButton>
  );
}
