import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePostableCircles } from '@/hooks/community/useCircles';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { Sheet } from '@/components/onDemand';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';

interface CirclePickerProps {
  /** This fund's circle is offered first. */
  fundCode?: string;
  onPick: (circleId: string) => void;
  onClose: () => void;
}

export function CirclePicker({ fundCode, onPick, onClose }: CirclePickerProps): ReactElement {
  const { t } = useTranslation();
  const source = usePostableCircles(fundCode);
  function pick(circleId: string): void {
    onClose();
    onPick(circleId);
  }
  return (
    <Sheet title={t('circle.pick')} onClose={onClose}>
      {!source.data && <DataPlaceholder source={source} skeleton={['card']} />}
      {source.data?.length === 0 && <Text tone="supporting">{t('circle.none.body')}</Text>}
      {!!source.data?.length && (
        <Menu>
          {source.data.map((circle) => (
            <MenuRow
              key={circle.id}
              icon={circle.fundCode ? 'trending-up' : 'hash'}
              label={circle.name}
              onPress={() => pick(circle.id)}
            />
          ))}
        </Menu>
      )}
    </Sheet>
  );
}
