import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';

const PICTURES = { circle: 'compass', post: 'eye-off', person: 'user-x' } as const;

export function DeletedContent({ what }: { what: keyof typeof PICTURES }): ReactElement {
  const { t } = useTranslation();
  return (
    <Prompt picture={PICTURES[what]} title={t(`${what}.gone.title`)} body={t(`${what}.gone.body`)}>
      <Button look="outlined" label={t('circle.browse')} onPress={() => router.dismissTo('/circles')} />
    </Prompt>
  );
}
