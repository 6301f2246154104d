import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '../../ui/Button';
import { useRestore } from './useRestore';

export function RestoreButton({ look }: { look: 'outlined' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const { isBusy, run } = useRestore();
  return <Button look={look} icon="rotate-ccw" label={t('purchases.restore')} isBusy={isBusy} onPress={run} />;
}
