import { createContext } from 'react';

/** True for the descendants of a `Sheet`. */
export const InsideSheetContext = createContext(false);
