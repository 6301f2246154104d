import type { NameLookup } from '@/core/funds/catalogue/nameLookup';
import { pastedHoldingsOf, type PastedHolding } from '@/core/ledger/moveIn/pastedHoldings';
import { useWordAnswers } from './useWordAnswers';

/** Reads pasted text. A holding gets the code of its name's only fund, or of the fund that the user once said it was. */
export function usePastedHoldings(names: NameLookup | undefined): (text: string) => PastedHolding[] {
  const { words } = useWordAnswers();
  function codeOf(name: string): string | null {
    const found = names?.find(name) ?? [];
    const answer = words.findLast((each) => each.about === 'fundName' && each.text === name);
    return found.length === 1 ? found[0].code : answer?.about === 'fundName' ? answer.code : null;
  }
  return (text) =>
    pastedHoldingsOf(text, (name) => !!names?.find(name).length).map((holding) => ({
      ...holding,
      code: holding.code ?? codeOf(holding.name),
    }));
}
