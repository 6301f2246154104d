import { createContext } from 'react';

/** False only inside a tab that has been drawn ahead of its first tap. */
export const WasOpenedContext = createContext(true);
