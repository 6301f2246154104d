import { useState, type ReactElement, type ReactNode } from 'react';
import { MAX_STATEMENT_LENGTH, MIN_STATEMENT_LENGTH, type Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import type { Role } from '@/core/user/user';
import { useLeaveGuard } from '@/hooks/common/useLeaveGuard';
import { usePrivateDoc } from '@/hooks/common/usePrivateDoc';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { applyAsPlanner } from '@/stores/community/people';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Page, Screen } from '@/components/frame/Screen';
import { useWrite } from '@/hooks/common/useWrite';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';

export function PlannerApplication({ header, currentRole }: { header: ReactNode; currentRole: Role }): ReactElement {
  const { t } = useTranslation();
  const source = useUndatedData(usePrivateDoc<Application<number>>(communityPaths.application));
  const [typed, setTyped] = useState<string | null>(null);
  const statement = typed ?? source.data?.statement ?? '';
  const guard = useLeaveGuard(!!typed);
  const restriction = useWriteRestriction();
  const apply = useWrite((account) => applyAsPlanner(account, statement.trim()), {
    showsError: true,
    onDone: () => setTyped(null),
  });

  const status = currentRole !== 'investor' ? currentRole : source.data?.state === 'pending' && 'pending';
  if (status || source.data === undefined) {
    return (
      <Screen header={header}>
        <Page>
          {status ? (
            <Prompt picture="award" title={t(`me.planner.${status}.title`)} body={t(`me.planner.${status}.body`)} />
          ) : (
            <DataPlaceholder source={source} skeleton={['row', 'card']} />
          )}
        </Page>
      </Screen>
    );
  }
  const footer = (
    <SubmitButton
      label={t('me.planner.send')}
      restriction={restriction?.text}
      error={apply.errorText}
      isDisabled={statement.trim().length < MIN_STATEMENT_LENGTH}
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
          maxLength={MAX_STATEMENT_LENGTH}
        />
      </Page>
      <LeaveSheet guard={guard} />
    </Screen>
  );
}
