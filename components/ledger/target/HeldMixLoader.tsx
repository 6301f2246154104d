import type { ReactElement } from 'react';
import { roundedMix, type Mix } from '@/core/portfolios/mix';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useSession } from '@/stores/user/session';
import { DataFrame } from '@/components/frame/DataFrame';
import { LedgerScreen } from '../LedgerScreen';

interface HeldMixLoaderProps {
  title: string;
  /** Undefined for all accounts. */
  accountId: string | undefined;
  children: (heldMix: Mix, leftOutCount: number) => ReactElement | undefined;
}

/** Opens a form on the ledger's holdings as a mix: the ten largest in its main currency, at today's weights. */
export function HeldMixLoader({ title, accountId, children }: HeldMixLoaderProps): ReactElement {
  const source = useLedger({ accountId });
  const isMember = useSession((session) => session.account !== null);
  const held = source.data?.holdings.filter(({ unitsE2 }) => unitsE2 > 0) ?? [];
  const weights = held.flatMap(({ fund, currency, marketValueFen }) =>
    marketValueFen && currency === source.data?.total.currency ? { fundCode: fund.code, weight: marketValueFen } : [],
  );
  const mix = roundedMix(weights);
  const form = isMember && source.data && children(mix, held.length + source.data.unknownFundCodes.length - mix.length);
  if (form) return form;
  return (
    <LedgerScreen title={title}>
      <DataFrame source={source} skeleton={['line', 'card', 'control']}>
        {() => null}
      </DataFrame>
    </LedgerScreen>
  );
}
