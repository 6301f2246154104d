import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Translations } from '@/locales/translator';
import { Button } from '../ui/Button';
import { Sheet } from '../onDemand';
import { Text } from '../ui/Text';

/** Opens the formulas behind a screen's figures. */
export function MethodsButton({ topics }: { topics: readonly (keyof Translations['methods'])[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button look="plain" icon="help-circle" label={t('frame.howCalculated')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('frame.howCalculated')} onClose={() => setIsOpen(false)}>
          {topics.map((topic) => (
            <View key={topic}>
              <Text kind="row">{t(`methods.${topic}.title`)}</Text>
              <Text tone="supporting">{t(`methods.${topic}.body`)}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
