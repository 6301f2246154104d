import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/palettes';
import type { ValueLevel } from '@/core/market/gauges/percentiles';
import { Tag } from '@/components/ui/Tag';

export const LEVEL_TONES: Record<ValueLevel, Tone> = {
  veryCheap: 'information',
  cheap: 'accent',
  fair: 'supporting',
  expensive: 'warning',
  veryExpensive: 'danger',
};

export function LevelTag({ level }: { level: ValueLevel }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={LEVEL_TONES[level]} label={t(`level.${level}`)} />;
}
