import { isIsoDate, type IsoDate } from '../../common/dates';
import { isFundCode } from '../../funds/fund';
import { TYPE_OF_KIND, type TradeKind } from './trade';
import { blankEntry, FORM_KINDS, type TradeEntry } from './tradeEntry';

/** What a link to the trade form can fill in. */
export type TradeLink<Type = string> = Partial<Record<'fund' | 'account' | 'date' | 'amount', string>> & {
  type?: Type;
};

const LINKED_KINDS: TradeKind[] = [...FORM_KINDS, 'reinvestedDividend'];

export function linkedEntry(
  { fund = '', type, date = '', amount = '', account }: TradeLink,
  today: IsoDate,
): TradeEntry {
  const kind = LINKED_KINDS.find((each) => each === type || TYPE_OF_KIND[each] === type) ?? 'buy';
  return { ...blankEntry(isFundCode(fund) ? fund : '', kind, isIsoDate(date) ? date : today, account), amount };
}
