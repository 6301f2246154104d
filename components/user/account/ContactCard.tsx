import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { surroundings } from '@/lib/surroundings';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';

export function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { contactEmail = '' } = surroundings;
  const copy = (): void => void setStringAsync(contactEmail).then(() => toast(t('about.contact.copied')));
  const write = (): void => void Linking.openURL(`mailto:${contactEmail}`).catch(copy);
  return (
    <Prompt picture="mail" title={t('about.contact.heading')} body={t('about.contact.body')}>
      <Text selectable kind="row" align="center">
        {contactEmail}
      </Text>
      <Button icon="send" label={t('about.contact.write')} onPress={write} />
      <Button look="outlined" icon="copy" label={t('about.contact.copy')} onPress={copy} />
    </Prompt>
  );
}
