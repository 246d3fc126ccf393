import type { ReactNode } from 'react';

/** The parts of a screen layout; `header` and `footer` do not scroll. */
export interface ScreenSlots {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}
