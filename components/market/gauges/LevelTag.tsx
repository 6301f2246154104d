import type { ReactElement } from 'react';
import type { Tone } from '@/constants/palettes';
import type { ValueLevel } from '@/core/market/gauges/percentiles';
import { Tag } from '@/components/ui/Tag';
import { useTranslation } from '@/hooks/common/useTranslation';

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
