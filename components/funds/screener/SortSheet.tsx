import type { ReactElement } from 'react';
import { LOWER_IS_BETTER, SCREEN_FIGURES } from '@/core/funds/catalogue/screener';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useScreenerStore } from '@/stores/funds/screener';
import { Sheet } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { figureLabel } from './screenFacts';

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { filter, order } = useScreenerStore();
  return (
    <Sheet title={t('screener.sortBy')} onClose={onClose}>
      <Choice
        look="wrapped"
        label={t('screener.sortBy')}
        options={SCREEN_FIGURES}
        labelOf={(figure) => figureLabel(t, figure, filter.riskPeriod)}
        value={order.figure}
        onChange={(figure) =>
          useScreenerStore.setState({ order: { figure, isDescending: !LOWER_IS_BETTER.includes(figure) } })
        }
      />
      <Choice
        label={t('screener.direction')}
        options={['highestFirst', 'lowestFirst'] as const}
        labelOf={(direction) => t(`screener.${direction}`)}
        value={order.isDescending ? 'highestFirst' : 'lowestFirst'}
        onChange={(direction) =>
          useScreenerStore.setState({ order: { ...order, isDescending: direction === 'highestFirst' } })
        }
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
