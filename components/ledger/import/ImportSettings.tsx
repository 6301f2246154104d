import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CUTOFF_SECONDS } from '@/core/ledger/import/read/rows';
import type { ImportView } from '@/hooks/ledger/useImport';
import { askedQuestion, passedOverText } from '@/locales/text/importing';
import { Button } from '../../ui/Button';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Notice } from '../../ui/Notice';
import { Pill, PillRow } from '../../ui/Pill';
import { AccountField } from '../accounts/AccountChoice';
import { AccountSheet } from '../accounts/AccountSheet';
import { ColumnsSheet } from './ColumnsSheet';

/** How the file is being read: what must be asked about it, and what the user may change. */
export function ImportSettings({ view, onStartOver }: { view: ImportView; onStartOver: () => void }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'columns' | 'account' | null>(null);
  const { layout, question, trades } = view.reading;
  const asked = question && askedQuestion(t, question, layout);
  const passedOver = passedOverText(t, view.reading);
  const lacksAccounts = trades.some((row) => row.accountName === '');
  return (
    <>
      <PillRow>
        <Pill icon="x" label={t('importing.startOver')} onPress={onStartOver} />
        {layout && <Pill icon="columns" label={t('importing.columns')} onPress={() => setSheet('columns')} />}
        {lacksAccounts && <Pill icon="plus" label={t('accounts.add')} onPress={() => setSheet('account')} />}
      </PillRow>
      {asked && (
        <Notice tone="warning" text={asked.text}>
          {asked.options.map(({ label, answer }, place) => (
            <Button key={place} look="outlined" label={label} onPress={() => view.answer(answer)} />
          ))}
        </Notice>
      )}
      {passedOver !== '' && <Notice tone="information" text={passedOver} />}
      {lacksAccounts && (
        <AccountField label={t('importing.toAccount')} value={view.accountId} onChange={view.chooseAccount} />
      )}
      {trades.some((row) => row.seconds >= CUTOFF_SECONDS) && (
        <CheckRow
          label={t('importing.timesAreOrders')}
          isChecked={!!view.answers.timesAreOrders}
          onChange={(timesAreOrders) => view.answer({ timesAreOrders })}
        />
      )}
      {!!view.review?.duplicateCount && (
        <CheckRow
          label={t('importing.takeDuplicates', { count: view.review.duplicateCount })}
          isChecked={view.takesDuplicates}
          onChange={view.takeDuplicates}
        />
      )}
      {sheet === 'columns' && layout && (
        <ColumnsSheet layout={layout} onChange={(columns) => view.answer({ columns })} onClose={() => setSheet(null)} />
      )}
      {sheet === 'account' && (
        <AccountSheet onSaved={({ id }) => view.chooseAccount(id)} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
