import { useTranslation } from 'react-i18next';
import { restorePurchases } from '@/stores/learning/purchases';
import { useAction, type Action } from '../../frame/useAction';
import { toast } from '@/lib/common/toast';

export function useRestore(): Action<void> {
  const { t } = useTranslation();
  return useAction(restorePurchases, {
    onDone({ courseCount: count, snag }) {
      if (snag) toast(t(`purchases.outcome.${snag}`), 'error');
      else toast(count > 0 ? t('purchases.restored', { count }) : t('purchases.nothingToRestore'));
    },
  });
}
