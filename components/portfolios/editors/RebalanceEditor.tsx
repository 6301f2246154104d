import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameTarget } from '@/core/portfolios/portfolio';
import { useMixForm } from '@/hooks/portfolios/useMixForm';
import type { NewLogEntry } from '@/lib/portfolios/log';
import { goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { Sheet } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SubjectTitle } from '@/components/ui/SubjectTitle';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';
import { ChangeTable } from '../ChangeTable';
import { NoteField } from './Fields';
import { portfolioHref } from '../links';
import { MixFields, type EditorProps } from './MixScreen';
import { useLogEntry } from './useLogEntry';

export function RebalanceEditor({ portfolio, header }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<NewLogEntry | null>(null);
  const form = useMixForm(portfolio, '', (after, note) =>
    setEntry({ after, note: note || null, isPublic: portfolio.isPublic }),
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
      onPress={form.submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        <SubjectTitle title={portfolio.name} detail={t('rebalance.lead')} />
        <MixFields form={form} />
        <NoteField value={form.text} onChangeText={(text) => form.change({ text })} />
      </Page>
      {entry && (
        <Sheet title={t('rebalance.question')} onClose={() => setEntry(null)}>
          <Card>
            <ChangeTable change={{ before: seen.target, after: entry.after }} nameOf={form.nameOf} />
            {entry.note !== null && <Text tone="supporting">{entry.note}</Text>}
          </Card>
          {isSameTarget(seen.target, entry.after) && <Text tone="supporting">{t('rebalance.onlyResets')}</Text>}
          <Notice tone="warning" text={t('rebalance.warning')} />
          <SubmitButton {...button} label={t('rebalance.confirm')} onPress={() => run(entry)} />
        </Sheet>
      )}
    </Screen>
  );
}
