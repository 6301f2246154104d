import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Button } from '../ui/Button';

export function BrowseFundsButton(): ReactElement {
  const { t } = useTranslation();
  return <Button look="outlined" icon="search" label={t('funds.browse')} onPress={() => router.navigate('/funds')} />;
}
