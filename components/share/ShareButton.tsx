import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { shareImageOf } from '@/lib/common/device/shareImage';
import { Sheet } from '../onDemand';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/forms/Field';
import { IconButton } from '../ui/IconButton';
import { ShareCard, type ShareContent } from './ShareCard';

const SHARE_ACTION = Platform.OS === 'web' ? 'download' : 'share';

function ShareSheet({ content, onClose }: { content: ShareContent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const name = ['ringwood', content.kind, content.asOf].filter(Boolean).join('-');
  const sharing = useAsyncAction(() => shareImageOf(card, name), { showsError: true });
  const footer = (
    <View style={styles.footer}>
      {sharing.error && <ErrorText>{t('shareImage.failed')}</ErrorText>}
      <Button
        icon={SHARE_ACTION}
        label={t(`shareImage.${SHARE_ACTION}`)}
        isBusy={sharing.isBusy}
        onPress={sharing.run}
      />
    </View>
  );
  return (
    <Sheet isTall title={t('shareImage.title')} footer={footer} onClose={onClose}>
      <View tabIndex={0}>
        <ShareCard ref={card} content={content} />
      </View>
    </Sheet>
  );
}

/** Previews the picture, so that users see what they are about to share. */
export function ShareButton(content: ShareContent): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-2" label={t('shareImage.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet content={content} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.s },
});
