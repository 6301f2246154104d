import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUnits, formatMoney } from '@/core/common/format';
import type { Holding } from '@/core/ledger/reports/holdings';
import { sum } from '@/core/common/math/sum';
import { differingDividends } from '@/core/ledger/accounting/dividends';
import type { Position } from '@/core/ledger/accounting/position';
import { likelyReinvestments } from '@/core/ledger/reports/upgradeSummary';
import { useFundNames } from '@/hooks/funds/useFundNames';
import { FUND_ICONS } from '../funds/icons';
import { Card } from '../ui/Card';
import { FactStrip } from '../ui/Facts';
import { moneyChange } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Tag, TagRow } from '../ui/Tag';
import { Text } from '../ui/Text';
import { openHolding } from '../links';

function dividendsToCheck(position: Position): number {
  return differingDividends(position).length + likelyReinvestments(position).length;
}

/** A fund whose prices the device has never had. Its trades can still be opened. */
export function UnpricedFundCard({ code, account }: { code: string; account: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useFundNames(true);
  return (
    <Card onPress={() => openHolding(code, account)}>
      <ItemLine tileIcon={{ icon: 'clock', tone: 'information' }} title={nameOf(code)} detail={t('ledger.unpriced')} />
    </Card>
  );
}

export function HoldingCard({ holding, account }: { holding: Holding; account: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { fund, unitsE2, move, pendingCount, oversoldCount, currency, positions } = holding;
  const toCheckCount = useMemo(() => sum(positions, dividendsToCheck), [positions]);
  const isSoldOut = unitsE2 === 0 && pendingCount === 0;
  const detail = `${fund.code} · ${isSoldOut ? t('ledger.soldOut') : t('ledger.unitCount', { units: formatUnits(unitsE2) })}`;
  return (
    <Card onPress={() => openHolding(fund.code, account)}>
      <ItemLine tileIcon={FUND_ICONS[fund.type]} title={fund.name} detail={detail}>
        <Text kind="row">{formatMoney(holding.marketValueFen, currency)}</Text>
      </ItemLine>
      <FactStrip
        facts={[
          { label: t('ledger.cost'), text: formatMoney(holding.costFen, currency) },
          { label: t('ledger.profit'), ...moneyChange(holding.profitFen, currency) },
          {
            label: t(move?.estimated ? 'ledger.dayEstimate' : 'ledger.dayProfit'),
            ...moneyChange(move?.changeFen ?? null, currency),
          },
        ]}
      />
      {pendingCount + oversoldCount + toCheckCount > 0 && (
        <TagRow>
          {oversoldCount > 0 && <Tag tone="danger" icon="alert-circle" label={t('ledger.needsAttention')} />}
          {pendingCount > 0 && (
            <Tag tone="information" icon="clock" label={t('ledger.pendingCount', { count: pendingCount })} />
          )}
          {toCheckCount > 0 && (
            <Tag tone="warning" icon="gift" label={t('dividend.toCheck', { count: toCheckCount })} />
          )}
        </TagRow>
      )}
    </Card>
  );
}
