import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATEMENT_MAX_LENGTH, STATEMENT_MIN_LENGTH, type Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import type { Role } from '@/core/user';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePrivateDoc } from '@/hooks/usePrivateDoc';
import { useUndatedData } from '@/hooks/useScreenData';
import { useWriteBar } from '@/hooks/useWriteBar';
import { applyAsPlanner } from '@/stores/people';
import { Awaited } from '../frame/Awaited';
import { LeaveSheet } from '../frame/LeaveSheet';
import { Page, Screen } from '../frame/Screen';
import { useAction } from '../frame/useAction';
import { TextField } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { Prompt } from '../ui/Prompt';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';

export function PlannerApplication({ header, held }: { header: ReactNode; held: Role }): ReactElement {
  const { t } = useTranslation();
  const source = useUndatedData(usePrivateDoc<Application<number>>(communityPaths.application));
  const [typed, setTyped] = useState<string | null>(null);
  const statement = typed ?? source.data?.statement ?? '';
  const guard = useLeaveGuard(!!typed);
  const bar = useWriteBar();
  const apply = useAction((account) => applyAsPlanner(account, statement.trim()), {
    isInForm: true,
    onDone: () => setTyped(null),
  });

  const settled = held !== 'investor' ? held : source.data?.state === 'pending' && 'pending';
  if (settled || source.data === undefined) {
    return (
      <Screen header={header}>
        <Page>
          {settled ? (
            <Prompt picture="award" title={t(`me.planner.${settled}.title`)} body={t(`me.planner.${settled}.body`)} />
          ) : (
            <Awaited source={source} bones={['row', 'card']} />
          )}
        </Page>
      </Screen>
    );
  }
  const footer = (
    <SubmitButton
      label={t('me.planner.send')}
      bar={bar?.text}
      failure={apply.failure}
      isDisabled={statement.trim().length < STATEMENT_MIN_LENGTH}
      isBusy={apply.isBusy}
      onPress={apply.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        {source.data && <Notice tone="warning" text={t('me.planner.declined', { reason: source.data.reason })} />}
        <Text tone="supporting">{t('me.planner.about')}</Text>
        <TextField
          multiline
          autoCorrect
          label={t('me.planner.statement')}
          hint={t('me.planner.hint')}
          value={statement}
          onChangeText={setTyped}
          maxLength={STATEMENT_MAX_LENGTH}
        />
      </Page>
      <LeaveSheet guard={guard} />
    </Screen>
  );
}
