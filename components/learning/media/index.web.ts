import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import { loadedOf } from '@/hooks/common/useResources';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import type * as Parts from './parts';

function onDemand<Props extends object>(pick: (parts: typeof Parts) => ComponentType<Props>): ComponentType<Props> {
  return function Media(props) {
    const code = useQuery({ queryKey: ['mediaCode'], queryFn: () => import('./parts'), gcTime: Infinity });
    const source = useUndatedData(loadedOf(code));
    return source.data
      ? createElement(pick(source.data), props)
      : createElement(DataPlaceholder, { source, skeleton: ['card'] });
  };
}

export const Markdown = onDemand((parts) => parts.Markdown);
export const Player = onDemand((parts) => parts.Player);
