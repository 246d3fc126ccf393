import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme';

type Appearance = ColorScheme | 'system';

/** The appearance preference of this phone. */
export const useAppearanceStore = create<{ appearance: Appearance }>()(
  persist((): { appearance: Appearance } => ({ appearance: 'system' }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Applies and persists the appearance preference. */
export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
