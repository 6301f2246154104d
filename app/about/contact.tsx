import type { ReactElement } from 'react';
import { ContactCard } from '@/components/user/account/ContactCard';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function ContactRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('about.contact.title')} parent="/me" />}>
      <Page>
        <ContactCard />
      </Page>
    </Screen>
  );
}
