import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { useCollectionWrite } from '@/hooks/ledger/useCollectionWrite';
import { useTradeCommit } from '@/hooks/ledger/useTradeCommit';
import type { Overwrite, Trades } from '@/hooks/ledger/useTrades';
import { planText, tradeText, withAccount } from '@/locales/text/trades';
import { dismissOverwrite } from '@/stores/ledger/ledger';
import { Button, ButtonRow } from '../ui/Button';
import { ErrorText } from '../ui/forms/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** An undo on one device can overwrite a whole import on another. The rest come up as these are dealt with. */
const MAX_SHOWN = 3;

function sideText(t: TFunction, overwrite: Overwrite, side: 'mine' | 'theirs', accounts: LedgerAccount[]): string {
  if (overwrite[side].deleted) return t('sync.deleted');
  if (overwrite.collection === 'accounts') return overwrite[side].item.name;
  const text =
    overwrite.collection === 'trades' ? tradeText(t, overwrite[side].item) : planText(t, overwrite[side].item);
  return withAccount(t, text, overwrite[side].item, accounts);
}

function OverwriteNotice({ overwrite, accounts }: { overwrite: Overwrite; accounts: LedgerAccount[] }): ReactElement {
  const { t } = useTranslation();
  const [commit, write] = [useTradeCommit(), useCollectionWrite()];
  const restore = useMutation({
    mutationFn: () =>
      overwrite.collection === 'trades' ? commit([overwrite.mine]) : write(overwrite.collection, [overwrite.mine]),
  });
  const dismiss = useMutation({ mutationFn: () => dismissOverwrite(overwrite.collection, overwrite.mine.item.id) });
  return (
    <Notice tone="warning" text={t(`sync.overwritten.${overwrite.collection}`)}>
      {(['mine', 'theirs'] as const).map((side) => (
        <View key={side}>
          <Text kind="tag" tone="supporting">
            {t(`sync.${side}`)}
          </Text>
          <Text kind="label">{sideText(t, overwrite, side, accounts)}</Text>
        </View>
      ))}
      <ErrorText>{dismiss.isError ? t('error.storageFull') : restore.data?.text}</ErrorText>
      <ButtonRow>
        <Button look="outlined" label={t('sync.keepTheirs')} onPress={() => dismiss.mutate()} />
        <Button label={t('sync.restoreMine')} isBusy={restore.isPending} onPress={() => restore.mutate()} />
      </ButtonRow>
    </Notice>
  );
}

export function OverwriteNotices({ ledger: { overwrites, accounts } }: { ledger: Trades }): ReactElement[] {
  return overwrites
    .slice(0, MAX_SHOWN)
    .map((overwrite) => <OverwriteNotice key={overwrite.mine.item.id} overwrite={overwrite} accounts={accounts} />);
}
