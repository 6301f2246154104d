import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Field } from '@/components/ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { CUTOFF_SECONDS } from '@/core/ledger/import/read/rows';
import type { WordAnswer } from '@/core/ledger/import/read/subjects';
import type { ImportReview } from '@/core/ledger/import/review/review';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ImportView } from '@/hooks/ledger/moveIn/useImport';
import { useWordAnswers } from '@/hooks/ledger/moveIn/useWordAnswers';
import { truncated, unreadText } from '@/locales/text/importing';
import { accountName } from '@/locales/text/trades';
import { AccountField } from '../accounts/AccountChoice';

interface SettingsProps {
  view: ImportView;
  review: ImportReview;
}

function AccountSetting({ view, review: { accountId, accountWithMostId } }: SettingsProps): ReactElement {
  const { t } = useTranslation();
  const choose = (chosenAccountId: string): void => view.choose({ chosenAccountId });
  const account = accountName(t, view.accounts, accountWithMostId ?? accountId);
  return (
    <>
      <AccountField label={t('importing.toAccount')} value={accountId} onChange={choose} />
      {accountWithMostId === accountId && view.accounts.length > 1 && (
        <Notice tone="information" text={t('importing.mostAreInSoRest', { account })} />
      )}
      {accountWithMostId !== undefined && accountWithMostId !== accountId && (
        <Notice tone="warning" text={t('importing.mostAreIn', { account })}>
          <Button
            look="outlined"
            label={t('importing.useAccount', { account })}
            onPress={() => choose(accountWithMostId)}
          />
        </Notice>
      )}
    </>
  );
}

function RememberedAnswers({ view }: { view: ImportView }): ReactElement {
  const { t } = useTranslation();
  const { forget } = useWordAnswers();
  function meaningOf(answer: WordAnswer): string {
    if (answer.about === 'typeWord') return t(`importQuestion.type.${answer.type}`);
    return answer.code ? (view.fundOf(answer.code)?.name ?? answer.code) : t('importQuestion.noFund');
  }
  return (
    <Field label={t('importing.remembered')}>
      <PillRow>
        {view.statement.usedAnswers.map((answer) => (
          <Pill
            key={answer.about + answer.text}
            icon="x"
            label={`${truncated(answer.text)} → ${meaningOf(answer)}`}
            spoken={t('importing.forget', { text: answer.text })}
            onPress={() => forget(answer)}
          />
        ))}
      </PillRow>
    </Field>
  );
}

/** How the file's rows are being taken, and what the user may change about that. */
export function ImportSettings({ view, review }: SettingsProps): ReactElement {
  const { t } = useTranslation();
  const { trades, usedAnswers } = view.statement;
  const unread = unreadText(t, view.statement);
  return (
    <>
      {trades.some((row) => row.accountName === '') && <AccountSetting view={view} review={review} />}
      {usedAnswers.length > 0 && <RememberedAnswers view={view} />}
      {trades.some((row) => row.seconds >= CUTOFF_SECONDS && row.dateOf === 'order') && (
        <CheckRow
          label={t('importing.timesAreOrders')}
          isChecked={view.answers.timesAreOrders ?? true}
          onChange={(timesAreOrders) => view.answer({ timesAreOrders })}
        />
      )}
      {review.duplicateCount > 0 && (
        <CheckRow
          label={t('importing.takeDuplicates', { count: review.duplicateCount })}
          isChecked={!!view.choices.takesDuplicates}
          onChange={(takesDuplicates) => view.choose({ takesDuplicates })}
        />
      )}
      {unread !== '' && (
        <Text kind="note" tone="faint">
          {unread}
        </Text>
      )}
    </>
  );
}
