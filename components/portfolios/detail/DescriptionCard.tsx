import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_DESCRIPTION } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { portfolioHref } from '../links';

export function DescriptionCard({ view: { record, portfolio, isMine } }: { view: PortfolioView }): ReactElement | null {
  const { t } = useTranslation();
  const { strategy, audience, horizon } = portfolio?.description ?? NO_DESCRIPTION;
  const parts = [
    { label: t('description.strategy'), text: strategy },
    { label: t('description.audience'), text: audience },
    { label: t('description.horizon'), text: horizon ? t(`description.horizons.${horizon}`) : '' },
  ].filter(({ text }) => text !== '');
  const canEdit = isMine && record.status === 'live';
  if (parts.length === 0 && !canEdit) return null;
  return (
    <>
      <SectionTitle title={t('description.title')}>
        {canEdit && (
          <Button
            look="plain"
            label={t('description.action')}
            onPress={() => router.push(portfolioHref(record, '/describe'))}
          />
        )}
      </SectionTitle>
      <Card>
        {parts.length === 0 && <Text tone="supporting">{t('description.none')}</Text>}
        {parts.map(({ label, text }) => (
          <View key={label}>
            <Text kind="tag" tone="supporting">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
