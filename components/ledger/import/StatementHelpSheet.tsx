import type { ReactElement } from 'react';
import { Blocks } from '@/components/frame/Screen';
import { Sheet } from '@/components/onDemand';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Text } from '@/components/ui/Text';
import { keysOf } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';

const PLATFORM_ICONS = {
  eAccount: { icon: 'layers', tone: 'accent' },
  alipay: { icon: 'credit-card', tone: 'information' },
  wechat: { icon: 'message-circle', tone: 'good' },
  broker: { icon: 'bar-chart-2', tone: 'paid' },
  other: { icon: 'globe', tone: 'warning' },
} satisfies Record<string, TileIcon>;

export function StatementHelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet isTall title={t('statementHelp.title')} footer={footer} onClose={onClose}>
      <Blocks>
        <Text kind="note" tone="supporting">
          {t('statementHelp.source')}
        </Text>
        {keysOf(PLATFORM_ICONS).map((platform) => (
          <Card key={platform}>
            <ItemLine
              tileIcon={PLATFORM_ICONS[platform]}
              title={t(`statementHelp.platforms.${platform}.name`)}
              detail={t(`statementHelp.platforms.${platform}.gives`)}
            />
            <Text>{t(`statementHelp.platforms.${platform}.steps`)}</Text>
          </Card>
        ))}
      </Blocks>
    </Sheet>
  );
}
