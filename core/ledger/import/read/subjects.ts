import type { NameLookup } from '../../../funds/catalogue/nameLookup';
import { billItemOf, mentionsFunds, namesFund, switchSidesOf, type BillItem } from '../cells/billItems';
import type { Field } from '../cells/columnTitles';
import { codeInText, fundCodeOf, isNameOf, isOtherSecurity, looksLikeFundName, withoutCode } from '../cells/fundCells';
import { cachedByText, hasChinese, startsWithDigit } from '../cells/text';
import { TYPE_ANSWERS, typeCellOf, type TypeAnswer, type TypeCell } from '../cells/typeWords';
import { cellAt, type Line } from '../sheet';
import type { Layout, LayoutAnswers } from './layout';

/** What the user has said of a word or a name. It holds for every row and file that has it. A null code is no fund. */
export type WordAnswer =
  { about: 'typeWord'; text: string; type: TypeAnswer } | { about: 'fundName'; text: string; code: string | null };

/** Which fund a row is about, and what was done. What the row lacks is undefined, and what is not understood is null. */
export interface RowSubject {
  fundCode: string | null | undefined;
  /** As the row gives them. */
  fundName: string;
  typeWord: string;
  type: TypeCell | null | undefined;
  /** The row has a code, and a name unlike that fund's. */
  hasOtherName: boolean;
}

export type PassReason = 'notFundTrade' | 'otherSecurity';

export interface SubjectReader {
  /** A switch in a bill is one line about two funds. */
  subjectsOf(line: Line): RowSubject[] | PassReason;
  /** The answers that some line has needed so far. */
  usedAnswers: Set<WordAnswer>;
}

type Fund = Pick<RowSubject, 'fundCode' | 'fundName' | 'hasOtherName'>;

/** Whether reading the file takes the market's list of names. */
export function hasFundNames({ content, mapping, body }: Layout): boolean {
  if (content === 'bill' || mapping.fundName !== null) return true;
  return body.some((line) => hasChinese(cellAt(line, mapping.fundCode)) && line.cells.some(startsWithDigit));
}

export function subjectReader(
  { content, mapping }: Layout,
  answers: LayoutAnswers & { words?: readonly WordAnswer[] },
  names: NameLookup,
): SubjectReader {
  const usedAnswers = new Set<WordAnswer>();
  function answerTo(about: WordAnswer['about'], text: string): WordAnswer | undefined {
    const answer = answers.words?.findLast((each) => each.about === about && each.text === text);
    if (answer) usedAnswers.add(answer);
    return answer;
  }
  const fundsNamed = cachedByText((name) => names.find(name));
  const namesOf = cachedByText((code) => names.namesOf(code));
  const isFund = (name: string): boolean => fundsNamed(name).length > 0;

  function typeOf(word: string): TypeCell | null | undefined {
    if (content === 'holdings') return { kind: 'opening' };
    if (answers.kind && mapping.type === null) return { kind: answers.kind };
    if (!word) return undefined;
    const known = typeCellOf(word);
    const answer = known ? undefined : answerTo('typeWord', word);
    return answer?.about === 'typeWord' ? TYPE_ANSWERS[answer.type] : known;
  }

  function fundOf(code: string | null | undefined, codeCell: string, fundName: string): Fund | PassReason {
    if (code) {
      const ownNames = fundName ? namesOf(code) : [];
      if (isOtherSecurity(code, codeCell, fundName, ownNames)) return 'otherSecurity';
      return { fundCode: code, fundName, hasOtherName: hasChinese(fundName) && !isNameOf(fundName, ownNames) };
    }
    const found = fundName ? fundsNamed(fundName) : [];
    if (found.length === 1) return { fundCode: found[0].code, fundName, hasOtherName: false };
    const answer = answerTo('fundName', fundName);
    if (answer?.about !== 'fundName') return { fundCode: fundName ? null : code, fundName, hasOtherName: false };
    return answer.code ? { fundCode: answer.code, fundName, hasOtherName: false } : 'notFundTrade';
  }

  function subjectsFrom(fund: Fund | PassReason, typeWord: string): RowSubject[] | PassReason {
    if (typeof fund === 'string') return fund;
    const type = typeOf(typeWord);
    const isCashMovement = (type === null || type?.isRefund === true) && fund.fundCode === undefined;
    return isCashMovement || type?.kind === 'notTrade' ? 'notFundTrade' : [{ ...fund, typeWord, type }];
  }

  function listedSubjects([codeCell, nameCell, typeCell, description]: string[]): RowSubject[] | PassReason {
    const code = codeCell ? fundCodeOf(codeCell) : (codeInText(nameCell) ?? undefined);
    const name = withoutCode(nameCell || (hasChinese(codeCell) ? codeCell : ''));
    const described =
      description && !typeCellOf(typeCell) ? billItemOf(description, (part) => part === name).typeWord : '';
    return subjectsFrom(fundOf(code, codeCell, name), typeCellOf(described) ? described : typeCell || description);
  }

  function billSubjects(
    [, nameCell, typeCell, description]: string[],
    isInvesting: boolean,
  ): RowSubject[] | PassReason {
    function ofItem({ code, name }: BillItem, typeWord: string): RowSubject[] | PassReason {
      const mayBeFund = code !== null || looksLikeFundName(name) || (name !== '' && typeCellOf(typeWord) !== null);
      return isFund(name) || (isInvesting && mayBeFund)
        ? subjectsFrom(fundOf(code, '', name), typeWord)
        : 'notFundTrade';
    }
    const text = description || nameCell;
    const sides = switchSidesOf(text)?.map((side, place) =>
      ofItem(billItemOf(side, isFund), place ? '转换转入' : '转换转出'),
    );
    if (sides)
      return sides.some(Array.isArray) ? sides.filter((side) => typeof side !== 'string').flat() : 'notFundTrade';
    if (!isInvesting && !namesFund(text, isFund)) return 'notFundTrade';
    const item = billItemOf(text, isFund);
    // A refund's line may repeat the description of its buy, so that only its type tells them apart.
    const words = typeCellOf(typeCell)?.isRefund ? [`${item.typeWord} ${typeCell}`.trim()] : [item.typeWord, typeCell];
    return ofItem(item, words.find(typeCellOf) ?? (item.typeWord || typeCell));
  }

  const places = (['fundCode', 'fundName', 'type', 'description'] satisfies Field[]).map((field) => mapping[field]);
  const known = new Map<string, RowSubject[] | PassReason>();
  function subjectsOf(line: Line): RowSubject[] | PassReason {
    const texts = places.map((place) => cellAt(line, place));
    const isInvesting = content === 'bill' && mentionsFunds(line.cells);
    const key = `${texts.join('\0')}${isInvesting}`;
    let subjects = known.get(key);
    if (!subjects)
      known.set(key, (subjects = content === 'bill' ? billSubjects(texts, isInvesting) : listedSubjects(texts)));
    return subjects;
  }
  return { subjectsOf, usedAnswers };
}
