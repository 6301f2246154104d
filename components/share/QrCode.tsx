import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';
import { useTranslation } from '@/hooks/common/useTranslation';

/** Scanners need a light margin, and dark modules on a light ground whatever the theme. */
const MARGIN_MODULES = 4;

/** Whole points keep the modules' edges sharp in the picture. */
const MODULE_POINTS = 2;

function drawingOf(link: string): { path: string; sideModules: number } {
  const modules = toQR(link);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, place) =>
    isDark ? `M${MARGIN_MODULES + (place % side)} ${MARGIN_MODULES + Math.floor(place / side)}h1v1h-1z` : '',
  );
  return { path: squares.join(''), sideModules: side + 2 * MARGIN_MODULES };
}

export function QrCode({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const { path, sideModules } = useMemo(() => drawingOf(link), [link]);
  const width = sideModules * MODULE_POINTS;
  return (
    <View accessible role="img" aria-label={t('shareImage.qrCode', { link })}>
      <Svg width={width} height={width} viewBox={`0 0 ${sideModules} ${sideModules}`}>
        <Rect width={sideModules} height={sideModules} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
