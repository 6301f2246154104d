import { memo, type ReactNode } from 'react';

/** While `isFrozen`, it keeps showing the children that it had, and does not render new ones. */
export const Frozen = memo(
  function Frozen({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);
