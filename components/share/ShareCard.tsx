import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { publicLinkTo } from '@/lib/common/publicLinks';
import { Rings } from '../ui/Rings';
import { Text } from '../ui/Text';
import { QrCode } from './QrCode';

export interface ShareContent {
  /** The image file's name, after "ringwood-". */
  fileName: string;
  /** What the image is, such as "Simulated backtest". */
  kindLabel: string;
  title: string;
  detail: string;
  /** The route that the link and the QR code open. Null for what nobody else may open. */
  path: string | null;
  /** Small print above the disclaimer, such as the date of the figures. */
  footnote?: string;
  children?: ReactNode;
}

/** A picture for sharing. It always says what it is, and carries the disclaimer. */
export function ShareCard({ content, ref }: { content: ShareContent; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const { panel, brand, onBrand } = usePalette();
  const { kindLabel, title, detail, path, footnote, children } = content;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: panel }}>
      <View style={[styles.band, { backgroundColor: brand }]}>
        <Rings width={space.section} colour={onBrand} />
        <Text kind="row" tone="onBrand">
          {t('common.appName')}
        </Text>
        <Text kind="tag" tone="onBrand" align="right" style={styles.wide}>
          {kindLabel}
        </Text>
      </View>
      <View style={styles.body}>
        <View>
          <Text kind="section">{title}</Text>
          <Text kind="note" tone="supporting">
            {detail}
          </Text>
        </View>
        {children}
        <View style={styles.foot}>
          <View style={styles.wide}>
            {path !== null && <Text kind="label">{t('shareImage.scan')}</Text>}
            {!!footnote && (
              <Text kind="tag" tone="supporting">
                {footnote}
              </Text>
            )}
            <Text kind="fine" tone="faint">
              {t('frame.disclaimer')}
            </Text>
          </View>
          {path !== null && <QrCode link={publicLinkTo(path)} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m },
  wide: { flex: 1, gap: space.hair },
  // No touch may change what the picture shows, as one on a chart would.
  body: { gap: space.m, padding: space.m, pointerEvents: 'none' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
