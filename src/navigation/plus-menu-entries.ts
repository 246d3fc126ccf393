import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import type { Role } from '@/dtos';
import type { AppNavigation } from '@/hooks/use-app-navigation';

export interface PlusMenuEntry {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  /** Limits the entry to these roles. */
  roles?: Role[];
  openScreen: (navigation: AppNavigation) => void;
}

/** What the plus menu can create, in display order. */
export const plusMenuEntries: PlusMenuEntry[] = [
  {
    title: 'Post',
    subtitle: 'Photos and videos',
    icon: ImageIcon,
    openScreen: (navigation) => navigation.navigate('NewPost'),
  },
];
