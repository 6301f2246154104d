import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupBy } from '@/core/common/collections/groupBy';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { accountTargetOf } from '@/core/ledger/target/target';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import type { Overwrite, Trades } from '@/hooks/ledger/useTrades';
import { planText, tradeText, withAccount } from '@/locales/text/trades';
import { acceptOverwrites, commitLedger } from '@/stores/ledger/commit';
import { Button, ButtonRow } from '../ui/Button';
import { ErrorText } from '../ui/forms/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { formatPercent } from '@/core/common/format';
import { E4 } from '@/core/common/money';
import { DEFAULT_BUY_FEE_SHARE_BP } from '@/core/funds/fees';

/** An undo on one device can overwrite a whole import on another. The rest come up as these are dealt with. */
const MAX_SHOWN = 3;

function sideText(t: TFunction, overwrite: Overwrite, side: 'mine' | 'theirs', accounts: LedgerAccount[]): string {
  if (overwrite[side].deleted) return t('sync.deleted');
  if (overwrite.collection === 'accounts') {
    const { name, buyFeeShareBp = DEFAULT_BUY_FEE_SHARE_BP } = overwrite[side].item;
    const terms = t('accounts.withShare', {
      name: name || t('accounts.default'),
      share: formatPercent(buyFeeShareBp / E4),
    });
    const target = accountTargetOf(overwrite[side].item);
    const weights = target?.mix?.map(({ fundCode, weight }) => `${fundCode} ${formatPercent(weight / E4)}`);
    return target ? `${terms}\n${t('target.is', { target: weights?.join(' · ') ?? t('target.followed') })}` : terms;
  }
  const text =
    overwrite.collection === 'trades' ? tradeText(t, overwrite[side].item) : planText(t, overwrite[side].item);
  return withAccount(t, text, overwrite[side].item, accounts);
}

/** `together` is one overwritten edit, or those of the two legs of a switch. */
function OverwriteNotice({ together, accounts }: { together: Overwrite[]; accounts: LedgerAccount[] }): ReactElement {
  const { t } = useTranslation();
  const [{ collection }] = together;
  const mine = together.map((overwrite) => overwrite.mine);
  const restore = useWrite((account) => commitLedger(account, { [collection]: mine }), { showsError: true });
  const dismiss = useWrite((account) =>
    acceptOverwrites(
      account,
      collection,
      mine.map(({ item }) => item.id),
    ),
  );
  return (
    <Notice tone="warning" text={t(`sync.overwritten.${collection}`)}>
      {(['mine', 'theirs'] as const).map((side) => (
        <View key={side}>
          <Text kind="tag" tone="supporting">
            {t(`sync.${side}`)}
          </Text>
          <Text kind="label">{together.map((overwrite) => sideText(t, overwrite, side, accounts)).join('\n')}</Text>
        </View>
      ))}
      <ErrorText>{restore.errorText}</ErrorText>
      <ButtonRow>
        <Button look="outlined" label={t('sync.keepTheirs')} onPress={() => dismiss.run()} />
        <Button label={t('sync.restoreMine')} isBusy={restore.isBusy} onPress={() => restore.run()} />
      </ButtonRow>
    </Notice>
  );
}

export function OverwriteNotices({ ledger: { overwrites, accounts } }: { ledger: Trades }): ReactElement[] {
  return [...groupBy(overwrites, ({ mine, theirs }) => mine.item.switchId ?? theirs.item.switchId ?? mine.item.id)]
    .slice(0, MAX_SHOWN)
    .map(([key, together]) => <OverwriteNotice key={key} together={together} accounts={accounts} />);
}
