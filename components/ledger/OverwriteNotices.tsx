import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTradeCommit } from '@/hooks/useTradeCommit';
import type { Overwrite } from '@/hooks/useTrades';
import { versionText } from '@/locales/trades';
import { dismissOverwrite } from '@/stores/ledger';
import { Button, ButtonRow } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function OverwriteNotice({ overwrite }: { overwrite: Overwrite }): ReactElement {
  const { t } = useTranslation();
  const restore = useMutation({ mutationFn: useTradeCommit() });
  const dismiss = useMutation({ mutationFn: dismissOverwrite });
  return (
    <Notice tone="warning" text={t('sync.overwritten')}>
      {(['mine', 'theirs'] as const).map((side) => (
        <View key={side}>
          <Text kind="tag" tone="supporting">
            {t(`sync.${side}`)}
          </Text>
          <Text kind="label">{versionText(t, overwrite[side])}</Text>
        </View>
      ))}
      <ErrorText>{dismiss.isError ? t('problem.storageFull') : restore.data?.text}</ErrorText>
      <ButtonRow>
        <Button look="outlined" label={t('sync.keepTheirs')} onPress={() => dismiss.mutate(overwrite.mine.trade.id)} />
        <Button
          label={t('sync.restoreMine')}
          isBusy={restore.isPending}
          onPress={() => restore.mutate(overwrite.mine)}
        />
      </ButtonRow>
    </Notice>
  );
}

export function OverwriteNotices({ overwrites }: { overwrites: readonly Overwrite[] }): ReactElement[] {
  return overwrites.map((overwrite) => <OverwriteNotice key={overwrite.mine.trade.id} overwrite={overwrite} />);
}
