import type { ReactElement } from 'react';
import type { PurchaseState } from '@/core/learning/purchase';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Tag } from '../../ui/Tag';

const LOOKS = {
  active: { icon: 'check', tone: 'accent' },
  pending: { icon: 'clock', tone: 'warning' },
  refunded: { icon: 'corner-up-left', tone: 'supporting' },
} as const;

export function PurchaseTag({ state }: { state: PurchaseState }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...LOOKS[state]} label={t(`purchases.state.${state}`)} />;
}
