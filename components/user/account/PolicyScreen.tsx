import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

export function PolicyScreen({ policy }: { policy: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t(`about.${policy}.title`)} parent="/me" />}>
      <Page>
        {t(`about.${policy}.sections`, { returnObjects: true }).map(({ title, body }) => (
          <Card key={title}>
            <Text role="heading" kind="row">
              {title}
            </Text>
            <Text selectable tone="supporting">
              {body}
            </Text>
          </Card>
        ))}
        <Button
          look="plain"
          icon="mail"
          label={t('about.contact.title')}
          onPress={() => router.push('/about/contact')}
        />
      </Page>
    </Screen>
  );
}
