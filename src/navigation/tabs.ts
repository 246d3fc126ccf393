import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

export interface TabDefinition {
  screen: ComponentType<never>;
  /** The deep link path. */
  linking: string;
  label: string;
  icon: LucideIcon;
}

/** The tabs by route name, in display order. */
export const tabs = {} satisfies Record<string, TabDefinition>;
