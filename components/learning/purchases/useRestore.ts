import { restorePurchases } from '@/stores/learning/purchases';
import type { AsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { toast } from '@/lib/common/toast';

export function useRestore(): AsyncAction<void> {
  const { t } = useTranslation();
  return useWrite(restorePurchases, {
    onDone({ courseCount: count, error, hasUnknownProduct }) {
      const owned = count > 0 ? t('purchases.restored', { count }) : t('purchases.nothingToRestore');
      if (error) toast(t(`purchases.outcome.${error}`), 'error');
      else toast(hasUnknownProduct ? `${owned}\n${t('purchases.outcome.unknownProduct')}` : owned);
    },
  });
}
