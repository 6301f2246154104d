import type { ComponentProps, ReactElement } from 'react';
import { MAX_PORTFOLIO_NAME_LENGTH } from '@/core/portfolios/portfolio';
import { MAX_REBALANCE_NOTE_LENGTH } from '@/core/portfolios/rebalance';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { MixForm } from '@/hooks/portfolios/useMixForm';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { TextField } from '@/components/ui/forms/Input';
import { MixEditor } from '../backtest/MixEditor';

type FieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

export function DraftNameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('drafts.name')}
      placeholder={t('drafts.nameExample')}
      hint={t('drafts.private')}
      maxLength={MAX_PORTFOLIO_NAME_LENGTH}
      {...props}
    />
  );
}

export function MixFields({ form }: { form: Omit<MixForm, 'change'> }): ReactElement {
  return (
    <>
      <MixEditor weights={form.entry.weights} nameOf={form.nameOf} errorOf={form.errorOf} onChange={form.setWeights} />
      <LeaveSheet guard={form.guard} />
    </>
  );
}

export function NoteField(props: FieldProps & { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      autoCorrect
      placeholder={t('rebalance.noteExample')}
      hint={`${props.value.length} / ${MAX_REBALANCE_NOTE_LENGTH}`}
      maxLength={MAX_REBALANCE_NOTE_LENGTH}
      {...props}
    />
  );
}
