import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../frame/Headers';
import { Page, Screen } from '../frame/Screen';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';

interface ErrorScreenProps {
  cause: keyof typeof PICTURES;
  detail?: string;
  onWayOut?: () => void;
}

const PICTURES = {
  notFound: 'compass',
  crashed: 'alert-triangle',
  unconfigured: 'settings',
  staffOnly: 'shield',
} as const;

/** A whole screen for when the app cannot show what was asked for. */
export function ErrorScreen({ cause, detail = '', onWayOut }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <Page>
        <Prompt
          picture={PICTURES[cause]}
          title={t(`deadEnd.${cause}.title`)}
          body={t(`deadEnd.${cause}.body`, { detail })}
        >
          {onWayOut && (
            <Button label={t(cause === 'crashed' ? 'common.tryAgain' : 'deadEnd.goHome')} onPress={onWayOut} />
          )}
        </Prompt>
      </Page>
    </Screen>
  );
}
