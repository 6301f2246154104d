import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { TabHeader } from '../frame/Headers';
import { Page, Screen } from '../frame/Screen';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';

interface ErrorScreenProps {
  cause: keyof typeof PICTURES;
  detail?: string;
  onAction?: () => void;
}

const PICTURES = {
  notFound: 'compass',
  crashed: 'alert-triangle',
  unconfigured: 'settings',
  staffOnly: 'shield',
} as const;

/** A whole screen for when the app cannot show what was asked for. */
export function ErrorScreen({ cause, detail = '', onAction }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <Page>
        <Prompt
          picture={PICTURES[cause]}
          title={t(`errorScreen.${cause}.title`)}
          body={t(`errorScreen.${cause}.body`, { detail })}
        >
          {onAction && (
            <Button label={t(cause === 'crashed' ? 'common.tryAgain' : 'errorScreen.goHome')} onPress={onAction} />
          )}
        </Prompt>
      </Page>
    </Screen>
  );
}
