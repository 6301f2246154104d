import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { MenuRow } from '../ui/Menu';
import { useRestore } from './purchases/useRestore';

export function PurchaseRows(): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <>
      <MenuRow icon="shopping-bag" label={t('purchases.title')} onPress={() => router.push('/purchases')} />
      <MenuRow
        icon="rotate-ccw"
        label={t('purchases.restore')}
        detail={restore.isBusy ? t('purchases.restoring') : undefined}
        onPress={restore.run}
      />
    </>
  );
}
