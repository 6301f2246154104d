import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FactStrip } from '@/components/ui/figures/Facts';
import { Choice } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { MEASURES } from '@/core/ledger/moveIn/platformCheck';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useNameLookup } from '@/hooks/ledger/moveIn/useNameLookup';
import type { PlatformCheck } from '@/hooks/ledger/moveIn/usePlatformCheck';
import { useWordAnswers } from '@/hooks/ledger/moveIn/useWordAnswers';
import { AccountField } from '../accounts/AccountChoice';
import { FundNameChoice } from '../import/FundNameChoice';
import { Progress } from '../import/Progress';
import { CheckedFundCard, VERDICT_ICONS } from './CheckedFundCard';
import { PasteHoldingsSheet } from './PasteHoldingsSheet';

/** Asks about the first pasted name that is not exactly one fund's. */
function NameQuestion({ check }: { check: PlatformCheck }): ReactElement {
  const { t } = useTranslation();
  const names = useNameLookup(true);
  const { remember } = useWordAnswers();
  const [holding, ...later] = check.unnamed;
  function identify(code: string): void {
    remember({ about: 'fundName', text: holding.name, code });
    check.fill([{ ...holding, code }, ...later]);
  }
  return (
    <Notice tone="warning" text={t('platformCheck.unknownName', { name: holding.name })}>
      <FundNameChoice name={holding.name} names={names} onPick={identify}>
        <Pill icon="slash" label={t('importQuestion.noFund')} onPress={() => check.fill(later)} />
      </FundNameChoice>
    </Notice>
  );
}

export function CheckTally({ rows }: Pick<PlatformCheck, 'rows'>): ReactElement {
  const { t } = useTranslation();
  const checked = rows.filter(({ comparison }) => comparison).length;
  const differing = rows.filter(({ comparison }) => comparison?.correction).length;
  return (
    <FactStrip
      kind="section"
      facts={[
        {
          label: t('platformCheck.verdict.agrees'),
          text: String(checked - differing),
          tone: VERDICT_ICONS.agrees.tone,
        },
        { label: t('platformCheck.verdict.differs'), text: String(differing), tone: VERDICT_ICONS.differs.tone },
        { label: t('platformCheck.unchecked'), text: String(rows.length - checked), tone: 'supporting' },
      ]}
    />
  );
}

export function PlatformCheckList({ check }: { check: PlatformCheck }): ReactElement {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  const { rows, file, accountId, measure, unpricedCodes } = check;
  return (
    <>
      <Text tone="supporting">{t('platformCheck.intro')}</Text>
      <AccountField value={accountId} onChange={check.chooseAccount} />
      <Choice
        label={t('platformCheck.measure')}
        options={MEASURES}
        labelOf={(each) => t(`platformCheck.measures.${each}`)}
        value={measure}
        onChange={check.chooseMeasure}
      />
      <PillRow>
        <Pill icon="clipboard" label={t('pasteHoldings.title')} onPress={() => setIsPasting(true)} />
        <Pill icon="folder" label={t('importing.chooseFile')} onPress={file.choose} />
      </PillRow>
      {file.isBusy && <Progress label={t('importing.step.reading')} />}
      {file.error !== undefined && <Notice tone="danger" text={file.error} />}
      {unpricedCodes.length > 0 && (
        <Notice tone="warning" text={t('platformCheck.unpriced', { codes: unpricedCodes.join(', ') })} />
      )}
      {check.unnamed.length > 0 && <NameQuestion check={check} />}
      {rows.map((row) => (
        <CheckedFundCard key={row.market.fund.code} row={row} measure={measure} />
      ))}
      {rows.length + unpricedCodes.length === 0 && (
        <Prompt picture="check-square" title={t('platformCheck.empty.title')} body={t('platformCheck.empty.body')}>
          <Button
            icon="plus"
            label={t('addHoldings.title')}
            onPress={() => router.push({ pathname: '/ledger/add-holdings', params: { account: accountId } })}
          />
        </Prompt>
      )}
      <DateField label={t('addHoldings.date')} hint={t('addHoldings.dateHint')} {...check.dateField} />
      {isPasting && <PasteHoldingsSheet onRead={check.fill} onClose={() => setIsPasting(false)} />}
    </>
  );
}
