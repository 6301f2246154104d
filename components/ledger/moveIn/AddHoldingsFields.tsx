import { useState, type ReactElement } from 'react';
import { SearchInput } from '@/components/frame/Search';
import { DateField } from '@/components/ui/forms/DateField';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import type { NamedFund } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { AddHoldingsForm } from '@/hooks/ledger/moveIn/useAddHoldings';
import { useSession } from '@/stores/user/session';
import { AccountField } from '../accounts/AccountChoice';
import { AccountSheet } from '../accounts/AccountSheet';
import { FundMatches } from './FundMatches';
import { HeldFundCard } from './HeldFundCard';
import { PasteHoldingsSheet } from './PasteHoldingsSheet';

export function AddHoldingsFields({ form }: { form: AddHoldingsForm }): ReactElement {
  const { t } = useTranslation();
  const isMember = useSession((session) => session.account !== null);
  const [search, setSearch] = useState('');
  const [pickedId, setPickedId] = useState<string>();
  const [sheet, setSheet] = useState<'paste' | 'account' | null>(null);

  function type(text: string): void {
    setSearch(text);
    setPickedId(undefined);
  }
  function pick({ code, name }: NamedFund): void {
    setSearch('');
    setPickedId(form.add([{ fundCode: code, name, value: '', profit: '' }]).at(0));
  }

  return (
    <>
      <SearchInput subject="funds" hint={t('addHoldings.searchHint')} value={search} onChange={type} />
      {search.trim() !== '' ? (
        <FundMatches text={search} onPick={pick} />
      ) : (
        <>
          <PillRow>
            <Pill icon="clipboard" label={t('pasteHoldings.title')} onPress={() => setSheet('paste')} />
            {isMember && <Pill icon="plus" label={t('accounts.add')} onPress={() => setSheet('account')} />}
          </PillRow>
          <AccountField value={form.accountId} onChange={form.chooseAccount} />
          {form.rows.map((row) => (
            <HeldFundCard key={row.entry.id} row={row} names={form.names} takesFocus={row.entry.id === pickedId} />
          ))}
          {form.rows.length === 0 ? (
            <Prompt picture="edit-3" title={t('addHoldings.intro.title')} body={t('addHoldings.intro.body')} />
          ) : (
            <DateField label={t('addHoldings.date')} hint={t('addHoldings.dateHint')} {...form.dateField} />
          )}
        </>
      )}
      {sheet === 'paste' && (
        <PasteHoldingsSheet
          onRead={(holdings) => form.add(holdings.map(({ code, ...typed }) => ({ ...typed, fundCode: code ?? '' })))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'account' && (
        <AccountSheet onSaved={({ id }) => form.chooseAccount(id)} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
