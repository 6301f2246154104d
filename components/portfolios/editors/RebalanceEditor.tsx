import { useState, type ReactElement } from 'react';
import { weightEntriesOf } from '@/core/portfolios/backtest/backtestEntry';
import { mixOf, portfolioKey, targetOf } from '@/core/portfolios/portfolio';
import { currentMixOf } from '@/core/portfolios/record/record';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useMixForm } from '@/hooks/portfolios/useMixForm';
import { toast } from '@/lib/common/toast';
import type { NewLogEntry } from '@/lib/portfolios/log';
import { goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { Sheet } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { ChangeTable } from '../ChangeTable';
import { portfolioHref } from '../links';
import { MixFields, NoteField } from './Fields';
import { FollowerCost } from './FollowerCost';
import type { EditorProps } from './OwnPortfolioLoader';
import { useLogEntry } from './usePortfolioWrite';

export function RebalanceEditor({ portfolio, results, pendingEntries, header }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { target, isPublic, seq } = portfolio;
  const [entry, setEntry] = useState<NewLogEntry | null>(null);
  const form = useMixForm(
    {
      key: `${portfolioKey(portfolio)}/${seq}`,
      mix: currentMixOf(portfolio, results),
      fields: { note: '' },
      heldCodes: Object.keys(target),
    },
    (mix, { note }) => setEntry({ after: targetOf(mix), note: note.trim() || null, isPublic }),
  );
  const { seen, run, button } = useLogEntry(portfolio, () => {
    setEntry(null);
    form.guard.release();
    toast(t('rebalance.done'));
    goBack(portfolioHref(portfolio));
  });

  const footer = (
    <SubmitButton
      label={t('rebalance.review')}
      restriction={button.restriction}
      error={form.error}
      isBusy={form.isLoading}
      onPress={form.submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        <SubjectTitle
          title={portfolio.name}
          detail={t(pendingEntries.length > 0 ? 'rebalance.leadPending' : 'rebalance.lead')}
        />
        <MixFields form={form} />
        <PillRow>
          <Pill
            icon="rotate-ccw"
            label={t('rebalance.backToTarget')}
            onPress={() => form.setWeights(weightEntriesOf(mixOf(target)))}
          />
        </PillRow>
        <NoteField label={t('rebalance.note')} value={form.entry.note} onChangeText={(note) => form.change({ note })} />
      </Page>
      {entry && (
        <Sheet title={t('rebalance.question')} onClose={() => setEntry(null)}>
          <Card>
            <ChangeTable
              change={{ before: targetOf(currentMixOf(seen, results)), after: entry.after }}
              nameOf={form.nameOf}
            />
            {entry.note !== null && <Text tone="supporting">{entry.note}</Text>}
          </Card>
          <FollowerCost results={results} pendingEntries={pendingEntries} after={entry.after} />
          <Notice tone="warning" text={t('rebalance.warning')} />
          <SubmitButton {...button} label={t('rebalance.confirm')} onPress={() => run(entry)} />
        </Sheet>
      )}
    </Screen>
  );
}
