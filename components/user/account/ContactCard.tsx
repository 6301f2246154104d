import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { surroundings } from '@/lib/surroundings';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/common/toast';

export function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { contactEmail = '' } = surroundings;
  const copy = useAsyncAction(() => setStringAsync(contactEmail), { onDone: () => toast(t('about.contact.copied')) });
  // A phone may have no mail app.
  const write = useAsyncAction(() => Linking.openURL(`mailto:${contactEmail}`).catch(() => copy.run()));
  return (
    <Prompt picture="mail" title={t('about.contact.heading')} body={t('about.contact.body')}>
      <Text selectable kind="row" align="center">
        {contactEmail}
      </Text>
      <Button icon="send" label={t('about.contact.write')} onPress={write.run} />
      <Button look="outlined" icon="copy" label={t('about.contact.copy')} onPress={copy.run} />
    </Prompt>
  );
}
