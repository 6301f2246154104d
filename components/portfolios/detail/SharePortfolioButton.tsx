import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mixOf } from '@/core/portfolios/portfolio';
import { usePerson } from '@/hooks/community/usePerson';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import type { Freshness } from '@/hooks/common/useScreenData';
import { performanceFacts } from '../backtest/performanceFacts';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { ShareResultButton } from '../ShareResultButton';
import { Text } from '@/components/ui/Text';
import { activePeriodText, recordLines, returnFact } from '../figures';

export function SharePortfolioButton({ view, freshness }: { view: PortfolioView; freshness: Freshness }): ReactElement {
  const { t } = useTranslation();
  const { record, curve, nameOf } = view;
  const owner = usePerson(record.ownerId).data;
  const mix = mixOf(record.target);
  return (
    <ShareResultButton
      path={null}
      kind="portfolio"
      title={record.name}
      detail={[owner?.displayName, activePeriodText(t, record)].filter(Boolean).join(' · ')}
      headline={returnFact(t, record)}
      facts={performanceFacts(t, record.performance).slice(0, 3)}
      measure="return"
      lines={recordLines(t, view, curve.days)}
      asOf={record.valuedOn ?? freshness.asOf}
      caveats={[t('portfolio.beforeFees'), freshness.label]}
    >
      <Text kind="fine" tone="supporting">
        {t('portfolio.latestTarget')}
      </Text>
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={nameOf} />
    </ShareResultButton>
  );
}
