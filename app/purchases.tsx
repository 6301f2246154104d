import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { PagedList } from '@/components/frame/PagedList';
import { PurchaseCard } from '@/components/learning/purchases/PurchaseCard';
import { RestoreButton } from '@/components/learning/purchases/RestoreButton';
import { Button } from '@/components/ui/Button';
import type { Purchase } from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { usePrivateList } from '@/hooks/common/usePaged';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function PurchasesRoute(): ReactElement {
  const { t } = useTranslation();
  const browse = <Button label={t('courses.browse')} onPress={() => router.push('/courses')} />;
  return (
    <Screen
      header={<BackHeader title={t('purchases.title')} parent="/me" />}
      footer={<RestoreButton look="outlined" />}
    >
      <PagedList
        list={usePrivateList<Purchase<number>>('purchases', (uid) =>
          bindQuery(learningQueries.purchases, {}, paths.user(uid)),
        )}
        keyOf={({ id }) => id}
        render={(purchase) => <PurchaseCard purchase={purchase} />}
        empty={{
          picture: 'shopping-bag',
          title: t('purchases.empty.title'),
          body: t('purchases.empty.body'),
          children: browse,
        }}
      />
    </Screen>
  );
}
