import { useState, type ReactElement } from 'react';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { formatMoney } from '@/core/common/format';
import { sum } from '@/core/common/math/sum';
import { saleQuote } from '@/core/ledger/reports/saleQuote';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { SellableLots } from '@/hooks/ledger/useSellableLots';
import { openTradeForm } from '@/components/links';
import { DividendChoiceSheet } from './DividendChoiceSheet';
import { SaleSheet } from './SaleSheet';

/** What can be done with one account's units of a fund. */
export function PositionMenu({ sellable }: { sellable: SellableLots }): ReactElement | null {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'sale' | 'dividends' | null>(null);
  const { position, lots, sellDay } = sellable;
  const { market, accountId, dividendChoice } = position;
  const { code, type, terms } = market.fund;
  const { feeFen, cashFen } = saleQuote(
    market,
    lots,
    sum(lots, (lot) => lot.unitsE2),
    sellDay,
  );
  const [cash, fee] = [cashFen, feeFen].map((fen) => formatMoney(fen, terms.currency));
  const close = (): void => setSheet(null);
  if (lots.length === 0 && type === 'money') return null;
  return (
    <>
      <Menu>
        {cashFen > 0 && (
          <MenuRow
            icon="percent"
            label={t('sale.title')}
            detail={t(terms.sellSchedule ? 'sale.summary' : 'sale.summaryBeforeFee', { cash, fee })}
            onPress={() => setSheet('sale')}
          />
        )}
        {type !== 'money' && (
          <MenuRow
            icon="gift"
            label={t('dividend.choice')}
            detail={t(`dividend.${dividendChoice}`)}
            onPress={() => setSheet('dividends')}
          />
        )}
        {lots.length > 0 && (
          <MenuRow
            icon="shuffle"
            label={t('holding.addSwitch')}
            onPress={() => openTradeForm({ fund: code, account: accountId, type: 'switchOut' })}
          />
        )}
      </Menu>
      {sheet === 'sale' && <SaleSheet sellable={sellable} onClose={close} />}
      {sheet === 'dividends' && <DividendChoiceSheet position={position} onClose={close} />}
    </>
  );
}
