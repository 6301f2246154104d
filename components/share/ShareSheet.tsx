import { setStringAsync } from 'expo-clipboard';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { shareImageOf } from '@/lib/common/device/shareImage';
import { publicLinkTo } from '@/lib/common/publicLinks';
import { Button, ButtonRow } from '../ui/Button';
import { ErrorText } from '../ui/forms/Field';
import { Sheet } from '../ui/Sheet';
import { ShareCard, type ShareContent } from './ShareCard';

const SHARE_ACTION = Platform.OS === 'web' ? 'download' : 'share';

/** Previews the picture, so that users see what they are about to share. */
export function ShareSheet({ content, onClose }: { content: ShareContent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const { fileName, path } = content;
  const sharing = useAsyncAction(() => shareImageOf(card, `ringwood-${fileName}`), { showsError: true });
  const copying = useAsyncAction((link: string) => setStringAsync(link), { showsError: true });
  const footer = (
    <View style={styles.footer}>
      {sharing.error && <ErrorText>{t('shareImage.failed')}</ErrorText>}
      {(copying.error !== null || copying.result === false) && <ErrorText>{t('shareImage.copyFailed')}</ErrorText>}
      <ButtonRow>
        {path !== null && (
          <Button
            look="outlined"
            icon={copying.result ? 'check' : 'link'}
            label={t(copying.result ? 'shareImage.copied' : 'shareImage.copyLink')}
            onPress={() => copying.run(publicLinkTo(path))}
          />
        )}
        <Button
          icon={SHARE_ACTION}
          label={t(`shareImage.${SHARE_ACTION}`)}
          isBusy={sharing.isBusy}
          onPress={sharing.run}
        />
      </ButtonRow>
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

const styles = StyleSheet.create({
  footer: { gap: space.s },
});
