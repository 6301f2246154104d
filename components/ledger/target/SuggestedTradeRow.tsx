import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatUnits } from '@/core/common/format';
import { hasFeeRate } from '@/core/ledger/accounting/pricing';
import { saleWarnings } from '@/core/ledger/reports/saleQuote';
import type { SuggestedTrade } from '@/core/ledger/target/suggestion';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { useTranslation } from '@/hooks/common/useTranslation';

const ICONS = {
  buy: { icon: 'arrow-up-right', tone: 'gain' },
  sell: { icon: 'arrow-down-right', tone: 'loss' },
} as const;

function orderText(t: TFunction, trade: SuggestedTrade, cash: string): string {
  if (trade.type === 'buy') return t('target.buy', { cash });
  return t(trade.isSellAll ? 'target.sellAll' : 'target.sell', { units: formatUnits(trade.unitsE2) });
}

function cautionOf(t: TFunction, trade: SuggestedTrade): string | null {
  const { buyStatus, currency } = trade.market.fund.terms;
  if (trade.type === 'buy')
    return buyStatus === 'limited' || buyStatus === 'exchange' ? t(`target.caution.${buyStatus}`) : null;
  const { waiting, market, soldLots } = trade;
  if (waiting)
    return t('target.caution.wait', { date: isoDate(waiting.day), saving: formatMoney(waiting.savedFen, currency) });
  return saleWarnings(market, soldLots).shortHeldE2 > 0 ? t('target.caution.shortHeld') : null;
}

export function SuggestedTradeRow({ trade }: { trade: SuggestedTrade }): ReactElement {
  const { t } = useTranslation();
  const { name, terms } = trade.market.fund;
  const [cash, fee] = [trade.cashFen, trade.feeFen].map((fen) => formatMoney(fen, terms.currency));
  const figures = [
    trade.type === 'sell' && t('target.proceeds', { cash }),
    hasFeeRate(terms, trade) ? t('target.fee', { fee }) : t('target.feeUnknown'),
  ];
  const [title, detail] = [orderText(t, trade, cash), `${name}\n${figures.filter(Boolean).join(' · ')}`];
  const caution = cautionOf(t, trade);
  return (
    <View accessible role="group" aria-label={[title, detail, caution].filter(Boolean).join(', ')} style={styles.row}>
      <ItemLine tileIcon={ICONS[trade.type]} title={title} detail={detail} />
      {caution !== null && (
        <TagRow>
          <Tag tone="warning" icon={trade.type === 'sell' ? 'clock' : 'info'} label={caution} />
        </TagRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s },
});
