import type { ReactElement } from 'react';
import { lastDateOf } from '@/core/market/growth';
import { dcaLinkOf } from '@/core/portfolios/dca/dcaEntry';
import type { DcaView } from '@/hooks/portfolios/useDca';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { pathWith } from '@/lib/common/publicLinks';
import { afterFeesFact, missingFeesText } from '../figures';
import { ShareResultButton } from '../ShareResultButton';
import { dcaFacts, dcaLines, dcaPlanText, irrFact, moneyMeasure } from './dcaFacts';

export function ShareDcaButton({ source: { data, freshness } }: { source: ScreenData<DcaView> }): ReactElement | null {
  const { t } = useTranslation();
  if (!data?.market || !data.result?.dca) return null;
  const { dca, plan } = data.result;
  const { name, terms } = data.market.fund;
  const [, finalValue, gain] = dcaFacts(t, dca, terms.currency);
  return (
    <ShareResultButton
      kind="dca"
      path={pathWith('/dca/result', dcaLinkOf(data.entry, plan, data.index?.code))}
      title={name}
      detail={dcaPlanText(t, plan, data)}
      headline={finalValue}
      facts={[gain, afterFeesFact(t, dca.afterFees.return), irrFact(t, dca)]}
      measure={moneyMeasure(terms.currency)}
      lines={dcaLines(t, dca)}
      asOf={lastDateOf(dca.curves.value)}
      caveats={[freshness.label, missingFeesText(t, terms.buyRateE8 === null ? [name] : [])]}
    />
  );
}
