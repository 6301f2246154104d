import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';

/** For a link to something that staff have deleted or unpublished. */
export function ContentUnavailable({ from }: { from: 'live' | 'courses' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Prompt picture="eye-off" title={t('learning.withdrawn.title')} body={t('learning.withdrawn.body')}>
      <Button look="outlined" label={t(`${from}.browse`)} onPress={() => router.dismissTo(`/${from}`)} />
    </Prompt>
  );
}
