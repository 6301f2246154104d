import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isoDate } from '@/core/common/dates';
import { formatNav, formatUnits, formatYuan } from '@/core/common/format';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { isTradePosting, type Posting, type TradePosting } from '@/core/ledger/accounting/posting';
import { tradeKind, type TradeKind } from '@/core/ledger/model/trade';
import { withAccount } from '@/locales/text/trades';
import { Card } from '@/components/ui/Card';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { openTrade } from '@/components/links';

const ICONS: Record<TradeKind | 'split', TileIcon> = {
  buy: { icon: 'arrow-down-left', tone: 'accent' },
  sell: { icon: 'arrow-up-right', tone: 'information' },
  cashDividend: { icon: 'gift', tone: 'warning' },
  reinvestedDividend: { icon: 'repeat', tone: 'warning' },
  opening: { icon: 'flag', tone: 'paid' },
  split: { icon: 'git-branch', tone: 'supporting' },
};

interface RowProps<Line> {
  line: Line;
  accounts: readonly LedgerAccount[];
}

function TradeRow({ line: { trade, figures, state, sellableE2 }, accounts }: RowProps<TradePosting>): ReactElement {
  const { t } = useTranslation();
  const kind = tradeKind(trade);
  const unitsE2 = figures?.unitsE2 ?? trade.units;
  return (
    <Card onPress={() => openTrade(trade.id)}>
      <ItemLine
        tileIcon={ICONS[kind]}
        title={t(`tradeKind.${kind}`)}
        detail={withAccount(t, trade.date, trade, accounts, '\n')}
      >
        <Text kind="row">{formatYuan(figures?.amountFen ?? trade.amount)}</Text>
        {!!unitsE2 && (
          <Text kind="note" tone="supporting" align="right">
            {t('ledger.unitCount', { units: formatUnits(unitsE2) })}
          </Text>
        )}
        {!!figures?.navE4 && (
          <Text kind="note" tone="supporting" align="right">
            {t('trade.atNav', { nav: formatNav(figures.navE4) })}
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

function SplitRow({ line, accounts }: RowProps<Posting>): ReactElement {
  const { t } = useTranslation();
  const [beforeE2, afterE2] = [line.sellableE2, line.sellableE2 + line.unitsE2];
  const detail = withAccount(t, isoDate(line.day), line, accounts, '\n');
  return (
    <Card>
      <ItemLine tileIcon={ICONS.split} title={t('tradeKind.split')} detail={detail}>
        <Text kind="row">{formatUnits(afterE2)}</Text>
        <Text kind="note" tone="supporting" align="right">
          {t('trade.splitFrom', { units: formatUnits(beforeE2) })}
        </Text>
      </ItemLine>
    </Card>
  );
}

export function historyKey(line: Posting): string {
  return isTradePosting(line) ? line.trade.id : `${line.accountId} ${line.day}`;
}

export function HistoryRow({ line, accounts }: RowProps<Posting>): ReactElement {
  return isTradePosting(line) ? (
    <TradeRow line={line} accounts={accounts} />
  ) : (
    <SplitRow line={line} accounts={accounts} />
  );
}
