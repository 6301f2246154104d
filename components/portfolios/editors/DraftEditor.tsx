import type { ReactElement } from 'react';
import { mixOf, portfolioKey, targetOf } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useBacktest } from '@/hooks/portfolios/useBacktest';
import { useMixForm } from '@/hooks/portfolios/useMixForm';
import { toast } from '@/lib/common/toast';
import type { DraftEdit } from '@/lib/portfolios/drafts';
import { changeDraft } from '@/stores/portfolios/portfolios';
import { goBack } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { BacktestErrorNotice, BacktestSettingsFields } from '../backtest/BacktestSettings';
import { DraftNameField, MixFields } from './Fields';
import type { EditorProps } from './OwnPortfolioLoader';
import { usePortfolioWrite } from './usePortfolioWrite';

/** A draft is saved only with dates on which its backtest runs. */
export function DraftEditor({ portfolio, header }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const fields = { name: portfolio.name, ...portfolio.backtest };
  const form = useMixForm({ key: portfolioKey(portfolio), mix: mixOf(portfolio.target), fields }, saveIfItRuns);
  const run = useBacktest(form.entry).data;
  const saving = usePortfolioWrite((account, edit: DraftEdit) => changeDraft(account, portfolio, edit), {
    onDone() {
      form.guard.release();
      toast(t('drafts.saved'));
    },
    onDoneIfMounted: () => goBack('/portfolios'),
  });
  const { entry, hasTried, change } = form;
  const name = entry.name.trim();

  function saveIfItRuns(): void {
    if (name === '' || !run.request || !run.outcome?.backtest) return;
    const { mix, ...backtest } = run.request;
    saving.run({ name, target: targetOf(mix), backtest });
  }
  function formError(): string | undefined {
    if (hasTried && (name === '' || !run.request)) return t('error.checkFields');
    if (hasTried && !form.isLoading && !run.outcome)
      return t('error.fundNotLoaded', { code: run.missingCodes.join(', ') });
    return saving.button.error;
  }

  const settings = { run, hasTried, onChange: change };
  const footer = (
    <>
      <BacktestErrorNotice {...settings} />
      <SubmitButton
        {...saving.button}
        label={t('drafts.save')}
        error={formError()}
        isBusy={saving.button.isBusy || form.isLoading}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Page>
        <DraftNameField
          error={hasTried && name === '' ? t('drafts.nameMissing') : undefined}
          value={entry.name}
          onChangeText={(typed) => change({ name: typed })}
        />
        <MixFields form={form} />
        <BacktestSettingsFields {...settings} rebalance={entry.rebalance} />
      </Page>
    </Screen>
  );
}
