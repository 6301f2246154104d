import type { ReactElement } from 'react';
import { usePrice, type MyCourse } from '@/hooks/learning/useCourses';
import { refreshShownData } from '@/lib/common/queries';
import { surroundings } from '@/lib/surroundings';
import { buyCourse } from '@/stores/learning/purchases';
import { signInFirst } from '@/stores/user/signInFirst';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { toast } from '@/lib/common/toast';
import { PurchaseSheet } from './PurchaseSheet';
import type { PurchaseSheetState } from './usePurchaseSheet';

/** Buys a paid course, or says why it cannot. Key it by the purchase, so that it forgets its last try when that changes. */
export function BuyButton({ course, purchase, sheet }: MyCourse & { sheet: PurchaseSheetState }): ReactElement {
  const { t } = useTranslation();
  const { billing } = surroundings;
  const productId = course.productId ?? '';
  const price = usePrice(productId);
  const buying = useWrite(async (account) => billing && buyCourse(account, billing, productId), {
    showsError: true,
    onDone(outcome) {
      if (outcome !== 'active') return;
      toast(t('purchases.outcome.active'));
      sheet.close();
      void refreshShownData();
    },
  });

  if (purchase === 'pending') return <Notice tone="information" text={t('purchases.outcome.pending')} />;
  if (!billing) return <Notice tone="information" text={t('purchases.unavailable')} />;
  if (price.data === null) return <Notice tone="information" text={t('purchases.notSold')} />;
  if (price.data === undefined) {
    const label = t(price.isLoading ? 'purchases.askingPrice' : 'purchases.noPrice');
    return (
      <Button
        look="outlined"
        icon="refresh-cw"
        label={label}
        isBusy={price.isLoading}
        onPress={() => void refreshShownData()}
      />
    );
  }
  return (
    <>
      <Button
        icon="unlock"
        label={t('purchases.unlockFor', { price: price.data })}
        onPress={() => signInFirst(sheet.open)}
      />
      {sheet.isOpen && (
        <PurchaseSheet
          course={course}
          price={price.data}
          outcome={buying.result && t(`purchases.outcome.${buying.result}`)}
          error={buying.errorText}
          isBusy={buying.isBusy}
          onBuy={buying.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
