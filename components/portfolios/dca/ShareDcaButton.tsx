import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lastDateOf } from '@/core/market/growth';
import type { DcaView } from '@/hooks/portfolios/useDca';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { ShareResultButton } from '../ShareResultButton';
import { dcaFacts, dcaLines, dcaPlanText, irrFact } from './DcaReport';

export function ShareDcaButton({ source: { data, freshness } }: { source: ScreenData<DcaView> }): ReactElement | null {
  const { t } = useTranslation();
  if (!data?.fund || !data.result?.dca) return null;
  const { dca, plan } = data.result;
  const [invested, finalValue, gain] = dcaFacts(t, dca);
  return (
    <ShareResultButton
      path={null}
      kind="dca"
      title={data.fund.name}
      detail={dcaPlanText(t, plan)}
      headline={finalValue}
      facts={[invested, gain, irrFact(t, dca)]}
      measure="fen"
      lines={dcaLines(t, dca)}
      asOf={lastDateOf(dca.curves.value)}
      caveats={[t('portfolio.beforeFees'), freshness.label]}
    />
  );
}
