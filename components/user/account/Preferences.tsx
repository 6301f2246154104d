import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { LANGUAGE_NAMES } from '@/locales/translator';
import { gainColourOf, languageOf, useSettings } from '@/stores/user/settings';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <>
      <SectionTitle title={t('settings.title')} />
      <Card>
        <ChoiceField
          label={t('settings.language')}
          options={['en', 'zh'] as const}
          labelOf={(language) => LANGUAGE_NAMES[language]}
          value={languageOf(settings)}
          onChange={(language) => useSettings.setState({ language })}
        />
        <ChoiceField
          label={t('settings.theme')}
          options={['dark', 'light'] as const}
          labelOf={(theme) => t(`settings.${theme}`)}
          value={settings.theme}
          onChange={(theme) => useSettings.setState({ theme })}
        />
        <ChoiceField
          label={t('settings.gainColour')}
          options={['green', 'red'] as const}
          labelOf={(colour) => t(`settings.${colour}`)}
          value={gainColourOf(settings)}
          onChange={(gainColour) => useSettings.setState({ gainColour })}
        />
      </Card>
    </>
  );
}
