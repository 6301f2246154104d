import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrice, type MyCourse } from '@/hooks/learning/useCourses';
import { refreshShownData } from '@/lib/common/queries';
import { surroundings } from '@/lib/surroundings';
import { buyCourse } from '@/stores/learning/purchases';
import { useSession } from '@/stores/user/session';
import { useAction } from '../../frame/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { toast } from '@/lib/common/toast';
import { PurchaseSheet } from './PurchaseSheet';

/** The way to buy a paid course, or why there is none. Keyed by the purchase, it forgets its last try when that changes. */
export function BuyButton({ course, purchase }: MyCourse): ReactElement {
  const { t } = useTranslation();
  const { billing } = surroundings;
  const productId = course.productId ?? '';
  const isGuest = useSession((session) => session.account === null);
  const price = usePrice(productId);
  const [isOpen, setIsOpen] = useState(false);
  const [news, setNews] = useState<string>();
  const buying = useAction(async (account) => billing && buyCourse(account, billing, productId), {
    isInForm: true,
    onDone(outcome) {
      if (outcome !== 'active') return setNews(outcome && t(`purchases.outcome.${outcome}`));
      toast(t('purchases.outcome.active'));
      setIsOpen(false);
      return void refreshShownData();
    },
  });

  function buy(): void {
    setNews(undefined);
    buying.run();
  }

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
        onPress={() => (isGuest ? router.push('/sign-in') : setIsOpen(true))}
      />
      {isOpen && (
        <PurchaseSheet
          course={course}
          price={price.data}
          news={news}
          failure={buying.failure}
          isBusy={buying.isBusy}
          onBuy={buy}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
