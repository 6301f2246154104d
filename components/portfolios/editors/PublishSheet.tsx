import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { mixOf, type Portfolio } from '@/core/portfolios/portfolio';
import { MixLegend } from '@/components/charts/MixBar';
import { Sheet } from '@/components/onDemand';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { Field } from '@/components/ui/forms/Field';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { portfolioHref } from '../links';
import { useLogEntry } from './usePortfolioWrite';

const AUDIENCES = ['public', 'private'] as const;

interface PublishSheetProps {
  draft: Portfolio<number>;
  nameOf: (fundCode: string) => string;
  onClose: () => void;
}

export function PublishSheet({ draft, nameOf, onClose }: PublishSheetProps): ReactElement {
  const { t } = useTranslation();
  const [audience, setAudience] = useState<(typeof AUDIENCES)[number]>('public');
  const { seen, run, button } = useLogEntry(draft, () => {
    onClose();
    router.push(portfolioHref(draft));
  });
  return (
    <Sheet title={t('publish.title')} onClose={onClose}>
      <Card>
        <Text kind="row">{seen.name}</Text>
        <MixLegend mix={mixOf(seen.target)} nameOf={nameOf} />
      </Card>
      <Field label={t('publish.audience')} hint={t(`publish.${audience}.body`)}>
        <Choice
          label={t('publish.audience')}
          options={AUDIENCES}
          labelOf={(option) => t(`publish.${option}.title`)}
          value={audience}
          onChange={setAudience}
        />
      </Field>
      <Notice tone="warning" text={t('publish.warning')} />
      <Text kind="note" tone="supporting">
        {t('publish.start')}
      </Text>
      <SubmitButton
        {...button}
        label={t(`publish.${audience}.action`)}
        onPress={() => run({ after: seen.target, note: null, isPublic: audience === 'public' })}
      />
    </Sheet>
  );
}
