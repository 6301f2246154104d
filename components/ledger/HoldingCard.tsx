import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUnits, formatYuan } from '@/core/common/format';
import type { Holding } from '@/core/ledger/accounting/holdings';
import { FUND_ICONS } from '../funds/icons';
import { Card } from '../ui/Card';
import { FactStrip } from '../ui/Facts';
import { yuanChange } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Tag, TagRow } from '../ui/Tag';
import { Text } from '../ui/Text';
import { openHolding } from '../links';

export function HoldingCard({ holding, account }: { holding: Holding; account: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { fund, unitsE2, move, pendingCount, oversoldCount, unrecordedDividends } = holding;
  const isSoldOut = unitsE2 === 0 && pendingCount === 0;
  const detail = `${fund.code} · ${isSoldOut ? t('ledger.soldOut') : t('ledger.unitCount', { units: formatUnits(unitsE2) })}`;
  return (
    <Card onPress={() => openHolding(fund.code, account)}>
      <ItemLine tileIcon={FUND_ICONS[fund.type]} title={fund.name} detail={detail}>
        <Text kind="row">{formatYuan(holding.marketValueFen)}</Text>
      </ItemLine>
      <FactStrip
        facts={[
          { label: t('ledger.cost'), text: formatYuan(holding.costFen) },
          { label: t('ledger.profit'), ...yuanChange(holding.profitFen) },
          {
            label: t(move?.estimated ? 'ledger.dayEstimate' : 'ledger.dayProfit'),
            ...yuanChange(move?.changeFen ?? null),
          },
        ]}
      />
      {pendingCount + oversoldCount + unrecordedDividends.length > 0 && (
        <TagRow>
          {oversoldCount > 0 && <Tag tone="danger" icon="alert-circle" label={t('ledger.needsAttention')} />}
          {pendingCount > 0 && (
            <Tag tone="information" icon="clock" label={t('ledger.pendingCount', { count: pendingCount })} />
          )}
          {unrecordedDividends.length > 0 && (
            <Tag tone="warning" icon="gift" label={t('dividend.toRecord', { count: unrecordedDividends.length })} />
          )}
        </TagRow>
      )}
    </Card>
  );
}
