import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../frame/Headers';
import { Page, Screen } from '../frame/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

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
