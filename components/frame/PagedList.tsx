import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { Paged } from '@/hooks/common/usePaged';
import type { Loaded } from '@/hooks/common/useResources';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { Prompt } from '../ui/Prompt';
import { LIST_SKELETON } from '../ui/Skeleton';
import { DataFrame } from './DataFrame';

interface PagedListProps<Doc> {
  /** Pages from the server, or a list that is whole. */
  list: Loaded<Paged<Doc> | Doc[] | undefined>;
  keyOf: (doc: Doc) => string;
  render: (doc: Doc) => ReactElement;
  empty: ComponentProps<typeof Prompt>;
  /** Shown above the rows. */
  children?: ReactNode;
}

/** A screen's body that is one list, of something other than market figures. */
export function PagedList<Doc>({ list, keyOf, render, empty, children }: PagedListProps<Doc>): ReactElement {
  const { docs, loadMore } = Array.isArray(list.data) ? { docs: list.data, loadMore: undefined } : { ...list.data };
  return (
    <DataFrame
      hasNoFigures
      source={useUndatedData({ ...list, data: docs })}
      skeleton={LIST_SKELETON}
      rows={{ of: (rows) => rows, keyOf, render, onEnd: loadMore }}
    >
      {(rows) => (
        <>
          {children}
          {rows.length === 0 && <Prompt {...empty} />}
        </>
      )}
    </DataFrame>
  );
}
