import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { BrowseFundsButton } from '@/components/funds/BrowseFundsButton';
import { Prompt } from '@/components/ui/Prompt';

export default function CirclesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.circles')} />}>
      <Page>
        <Prompt picture="message-circle" title={t('circles.empty.title')} body={t('circles.empty.body')}>
          <BrowseFundsButton />
        </Prompt>
      </Page>
    </Screen>
  );
}
