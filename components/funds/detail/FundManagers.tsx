import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fund } from '@/core/funds/fund';
import { openManager } from '@/components/links';
import { MANAGER_ICON } from '../managers/ManagerRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

export function FundManagers({ fund: { managers } }: { fund: Fund }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('managers.title')} />
      {managers.length === 0 && (
        <Card>
          <Text tone="supporting">{t('fund.noManager')}</Text>
        </Card>
      )}
      {managers.map(({ id, name, from }) => (
        <Card key={`${id} ${from}`} onPress={() => openManager(id)}>
          <ItemLine
            tileIcon={MANAGER_ICON}
            title={name}
            detail={from === null ? t('manager.undated') : t('manager.since', { from })}
          >
            <Icon name="chevron-right" tone="supporting" />
          </ItemLine>
        </Card>
      ))}
    </>
  );
}
