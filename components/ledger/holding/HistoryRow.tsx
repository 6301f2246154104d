import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { openTrade, openTradeForm } from '@/components/links';
import { Card } from '@/components/ui/Card';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { FittedText } from '@/components/ui/figures/FittedText';
import { isoDate } from '@/core/common/dates';
import { formatMoney, formatNav, formatUnits } from '@/core/common/format';
import { decimalText } from '@/core/common/typedNumber';
import { dividendStatus } from '@/core/ledger/accounting/dividends';
import type { Posting } from '@/core/ledger/accounting/posting';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { EARLIEST_TRADE_DATE, tradeKind, type LedgerTrade } from '@/core/ledger/model/trade';
import type { FundSeries } from '@/core/market/navSeries';
import { useTranslation } from '@/hooks/common/useTranslation';
import { tradeText, tradeTitle, unitsText, withAccount } from '@/locales/text/trades';

const ICONS: Record<Posting['kind'], TileIcon> = {
  buy: { icon: 'arrow-down-left', tone: 'accent' },
  sell: { icon: 'arrow-up-right', tone: 'information' },
  switchIn: { icon: 'shuffle', tone: 'accent' },
  switchOut: { icon: 'shuffle', tone: 'information' },
  cashDividend: { icon: 'gift', tone: 'warning' },
  reinvestedDividend: { icon: 'repeat', tone: 'warning' },
  dividendChoice: { icon: 'settings', tone: 'supporting' },
  opening: { icon: 'flag', tone: 'paid' },
  adjustment: { icon: 'sliders', tone: 'paid' },
  split: { icon: 'git-branch', tone: 'supporting' },
  income: { icon: 'sunrise', tone: 'supporting' },
};

interface HistoryRowProps {
  posting: Posting;
  fund: FundSeries;
  accounts: readonly LedgerAccount[];
}

/** The main figure first. */
function figureTexts(t: TFunction, { trade, figures, unitsE2 }: Posting, currency: string): string[] {
  if (trade?.dividendChoice) return [];
  const amountFen = figures?.amountFen ?? trade?.amount ?? null;
  const sizeE2 = figures?.unitsE2 ?? trade?.units ?? unitsE2;
  return [
    amountFen === null ? '' : formatMoney(amountFen, currency),
    sizeE2 === 0 ? '' : (!trade && !figures && sizeE2 > 0 ? '+' : '') + unitsText(t, sizeE2),
    figures?.navE4 ? t('trade.atNav', { nav: formatNav(figures.navE4) }) : '',
  ].filter(Boolean);
}

function tagsOf(t: TFunction, posting: Posting, fund: FundSeries): ComponentProps<typeof Tag>[] {
  const { trade, state, figures, payout, sellableE2 } = posting;
  const money = (fen: number | null = null): string => formatMoney(fen, fund.terms.currency);
  const status = dividendStatus(posting, fund);
  const tags: ComponentProps<typeof Tag>[] = [];
  if (state === 'pending') tags.push({ tone: 'information', icon: 'clock', label: t('trade.pending') });
  if (state === 'oversold')
    tags.push({ tone: 'danger', icon: 'alert-circle', label: t('trade.oversold', { held: formatUnits(sellableE2) }) });
  if (figures?.feeFen)
    tags.push({
      label: t(trade?.fee === null ? 'trade.estimatedFeeTag' : 'trade.feeTag', { fee: money(figures.feeFen) }),
    });
  if (status) {
    const tone = status === 'differs' || status === 'notInFeed' ? 'warning' : 'supporting';
    tags.push({ tone, label: t(`dividend.status.${status}`, { amount: money(payout?.earnedFen) }) });
  }
  if (trade?.dividendChoice && trade.amount)
    tags.push({ label: t('upgrade.oldAmount', { amount: money(trade.amount) }) });
  return tags;
}

/** A trade opens for editing. A calculated dividend opens as a new one, to record the platform's own figure. */
function actionOf({ kind, trade, figures, day, accountId }: Posting, fund: FundSeries): (() => void) | undefined {
  if (trade) return () => openTrade(trade.id);
  if (!figures || kind === 'split' || kind === 'income') return undefined;
  const amount = decimalText(figures.amountFen, 2);
  return () => openTradeForm({ fund: fund.code, account: accountId, type: kind, date: isoDate(day), amount });
}

export function HistoryRow({ posting, fund, accounts }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, trade } = posting;
  const date = trade?.date ?? isoDate(posting.day);
  const tags = tagsOf(t, posting, fund);
  return (
    <Card onPress={actionOf(posting, fund)}>
      <ItemLine
        tileIcon={ICONS[kind]}
        title={trade ? tradeTitle(t, trade) : t(`tradeKind.${kind}`)}
        detail={withAccount(t, date === EARLIEST_TRADE_DATE ? t('dividend.from.start') : date, posting, accounts, '\n')}
      >
        {figureTexts(t, posting, fund.terms.currency).map((text, place) => (
          <FittedText
            key={text}
            align="right"
            {...(place === 0 ? { kind: 'row' } : { kind: 'note', tone: 'supporting' })}
          >
            {text}
          </FittedText>
        ))}
      </ItemLine>
      {tags.length > 0 && (
        <TagRow>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </TagRow>
      )}
    </Card>
  );
}

/** A trade in a fund whose prices the device does not have yet. */
export function UnpricedTradeRow({ trade }: { trade: LedgerTrade }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openTrade(trade.id)}>
      <ItemLine tileIcon={ICONS[tradeKind(trade)]} title={t('trade.pending')} detail={tradeText(t, trade)} />
    </Card>
  );
}
