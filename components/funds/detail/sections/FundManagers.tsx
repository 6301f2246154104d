import type { ReactElement } from 'react';
import type { Fund } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { yearsText } from '@/locales/text/figures';
import { openManager } from '@/components/links';
import { MANAGER_ICON } from '../../managers/ManagerRow';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { Icon } from '@/components/ui/Icon';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function FundManagers({ fund: { managers, yearsOnFund, tenureYears } }: { fund: Fund }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('managers.title')} />
      <Card>
        {managers.map(({ id, name, from }) => (
          <Touchable key={`${id} ${from}`} onPress={() => openManager(id)}>
            <ItemLine
              tileIcon={MANAGER_ICON}
              title={name}
              detail={from === null ? t('manager.undated') : t('manager.since', { from })}
            >
              <Icon name="chevron-right" tone="supporting" />
            </ItemLine>
          </Touchable>
        ))}
        {managers.length === 0 ? (
          <Text tone="supporting">{t('fund.noManager')}</Text>
        ) : (
          <FactStrip
            facts={[
              { label: t('screener.figure.yearsOnFund'), text: yearsText(t, yearsOnFund) },
              { label: t('screener.figure.tenureYears'), text: yearsText(t, tenureYears) },
            ]}
          />
        )}
        {managers.length > 1 && <FinePrint>{t('fund.longestServing')}</FinePrint>}
      </Card>
    </>
  );
}
