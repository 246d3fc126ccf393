import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetOptions {
  title: string;
  actions: SheetAction[];
}

/** The menu that `ActionSheetHost` shows; its content outlives `isVisible` for the closing animation. */
export const useActionSheetStore = create<ActionSheetOptions & { isVisible: boolean }>(() => ({
  title: '',
  actions: [],
  isVisible: false,
}));

/** Opens a menu of actions in a bottom sheet. */
export function showActionSheet(options: ActionSheetOptions): void {
  useActionSheetStore.setState({ ...options, isVisible: true });
}

/** Closes the action sheet. */
export function hideActionSheet(): void {
  useActionSheetStore.setState({ isVisible: false });
}
