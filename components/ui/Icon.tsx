import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import type { Tone } from '@/constants/palettes';
import { iconSize } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone | 'onBrand';
  size?: keyof typeof iconSize;
}

export function Icon({ name, tone = 'main', size = 'medium' }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} color={usePalette()[tone]} size={iconSize[size]} />;
}
