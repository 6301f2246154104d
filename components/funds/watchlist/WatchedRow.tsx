import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNav } from '@/core/common/format';
import type { Fund } from '@/core/funds/fund';
import { FundCard } from '../FundRow';
import { EndFigure } from '@/components/ui/Facts';
import { percentChange } from '@/components/ui/figures';
import { Text } from '@/components/ui/Text';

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
