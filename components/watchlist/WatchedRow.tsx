import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNav } from '@/core/format';
import type { Fund } from '@/core/market/fund';
import { FundCard } from '../funds/FundRow';
import { EndFigure } from '../ui/Facts';
import { percentChange } from '../ui/figures';
import { Text } from '../ui/Text';

export function WatchedRow({ fund }: { fund: Fund }): ReactElement {
  const { t } = useTranslation();
  const end = (
    <>
      <EndFigure label={t('watchlist.nav', { nav: formatNav(fund.navE4) })} {...percentChange(fund.dayReturn)} />
      <Text kind="fine" tone="faint">
        {fund.navDate}
      </Text>
    </>
  );
  return <FundCard fund={fund} end={end} />;
}
