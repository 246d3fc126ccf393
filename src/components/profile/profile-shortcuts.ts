import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { AppNavigation } from '@/hooks/use-app-navigation';

interface ProfileShortcut {
  label: string;
  icon: LucideIcon;
  openScreen: (navigation: AppNavigation) => void;
}

/** The shortcuts on the own profile, in display order. */
export const profileShortcuts: ProfileShortcut[] = [
  { label: 'Journal', icon: NotebookPen, openScreen: (navigation) => navigation.navigate('Journal') },
  { label: 'Buddies', icon: UsersRound, openScreen: (navigation) => navigation.navigate('Buddies') },
  { label: 'Archive', icon: History, openScreen: (navigation) => navigation.navigate('StoryArchive') },
  { label: 'Saved', icon: Bookmark, openScreen: (navigation) => navigation.navigate('Saved') },
];
