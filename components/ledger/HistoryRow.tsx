import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDate } from '@/core/dates';
import { formatNav, formatUnits, formatYuan } from '@/core/format';
import type { HistoryLine, SplitLine, TradeLine } from '@/core/ledger/replay';
import { tradeKind, type TradeKind } from '@/core/ledger/trade';
import { E9 } from '@/core/money';
import { Card } from '../ui/Card';
import type { Emblem } from '../ui/IconTile';
import { ItemLine } from '../ui/ItemLine';
import { Tag, TagRow } from '../ui/Tag';
import { Text } from '../ui/Text';
import { openTrade } from '../links';

const EMBLEMS: Record<TradeKind | 'split', Emblem> = {
  buy: { icon: 'arrow-down-left', tone: 'accent' },
  sell: { icon: 'arrow-up-right', tone: 'information' },
  cashDividend: { icon: 'gift', tone: 'warning' },
  reinvestedDividend: { icon: 'repeat', tone: 'warning' },
  split: { icon: 'git-branch', tone: 'supporting' },
};

function TradeRow({ line: { trade, figures, state, sellableE2 } }: { line: TradeLine }): ReactElement {
  const { t } = useTranslation();
  const kind = tradeKind(trade);
  const unitsE2 = figures?.unitsE2 ?? trade.units;
  const detail = figures?.navE4 ? `${trade.date} · ${t('trade.atNav', { nav: formatNav(figures.navE4) })}` : trade.date;
  return (
    <Card onPress={() => openTrade(trade.id)}>
      <ItemLine emblem={EMBLEMS[kind]} title={t(`tradeKind.${kind}`)} detail={detail}>
        <Text kind="row">{formatYuan(figures?.amountFen ?? trade.amount)}</Text>
        {!!unitsE2 && (
          <Text kind="note" tone="supporting" align="right">
            {t('ledger.unitCount', { units: formatUnits(unitsE2) })}
          </Text>
        )}
      </ItemLine>
      {state === 'pending' && (
        <TagRow>
          <Tag tone="information" icon="clock" label={t('trade.pending')} />
        </TagRow>
      )}
      {state === 'oversold' && (
        <TagRow>
          <Tag tone="danger" icon="alert-circle" label={t('trade.oversold', { held: formatUnits(sellableE2) })} />
        </TagRow>
      )}
    </Card>
  );
}

function SplitRow({ line: { day, splitE9, beforeE2, afterE2 } }: { line: SplitLine }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ItemLine emblem={EMBLEMS.split} title={t('tradeKind.split')} detail={`${isoDate(day)} · ×${splitE9 / E9}`}>
        <Text kind="row">{formatUnits(afterE2)}</Text>
        <Text kind="note" tone="supporting" align="right">
          {t('trade.splitFrom', { units: formatUnits(beforeE2) })}
        </Text>
      </ItemLine>
    </Card>
  );
}

export function historyKey(line: HistoryLine): string {
  return line.kind === 'trade' ? line.trade.id : String(line.day);
}

export function HistoryRow({ line }: { line: HistoryLine }): ReactElement {
  return line.kind === 'trade' ? <TradeRow line={line} /> : <SplitRow line={line} />;
}
