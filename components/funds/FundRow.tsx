import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundSummary } from '@/core/funds/catalogue/catalogue';
import type { FundProfile } from '@/core/funds/fund';
import { openFund } from '../links';
import { Card } from '../ui/Card';
import { EndFigure, FactStrip } from '../ui/Facts';
import { percentChange, type Fact } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Text } from '../ui/Text';
import { FUND_ICONS } from './icons';

export type NamedFund = Pick<FundProfile, 'code' | 'name' | 'type'>;

interface FundCardProps {
  fund: NamedFund;
  rank?: number;
  end?: ReactNode;
  /** Without it, a tap opens the fund. */
  onPick?: (fund: NamedFund) => void;
  children?: ReactNode;
}

export function FundCard({ fund, rank, end, onPick, children }: FundCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = FUND_ICONS[fund.type];
  return (
    <Card onPress={() => (onPick ? onPick(fund) : openFund(fund.code))}>
      <ItemLine
        tileIcon={{ icon: rank ?? icon, tone }}
        title={fund.name}
        detail={`${fund.code} · ${t(`fundType.${fund.type}`)}`}
      >
        {end}
      </ItemLine>
      {children}
    </Card>
  );
}

interface FundRowProps extends Pick<FundCardProps, 'rank' | 'onPick'> {
  fund: FundSummary;
  /** A fund whose figures end before it says when they do. */
  marketDate: string | null;
  /** The one-year return, unless given. */
  figure?: Fact;
  more?: readonly Fact[];
}

export function FundRow({ fund, marketDate, figure, more = [], ...card }: FundRowProps): ReactElement {
  const { t } = useTranslation();
  const end = (
    <>
      <EndFigure {...(figure ?? { label: t('period.1y'), ...percentChange(fund.return1y) })} />
      {fund.navDate !== null && fund.navDate < (marketDate ?? '') && (
        <Text kind="fine" tone="faint">
          {t('funds.upTo', { date: fund.navDate })}
        </Text>
      )}
    </>
  );
  return (
    <FundCard fund={fund} end={end} {...card}>
      {more.length > 0 && <FactStrip facts={more} />}
    </FundCard>
  );
}
