import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FundSeries } from '@/core/market/navSeries';
import { Text } from '../ui/Text';

export function FundTitle({ fund }: { fund: FundSeries }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text role="heading" kind="feature">
        {fund.name}
      </Text>
      <Text tone="supporting">{`${fund.code} · ${t(`fundType.${fund.type}`)}`}</Text>
    </View>
  );
}
