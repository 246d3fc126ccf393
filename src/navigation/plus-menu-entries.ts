import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { WRITER_ROLES } from '@/constants/writing';
import type { Role } from '@/dtos';
import type { AppNavigation } from '@/hooks/use-app-navigation';
import { openWorkEditor } from '@/hooks/writing/open-work-editor';

interface PlusMenuEntry {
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
  {
    title: 'Story',
    subtitle: 'Gone in 24 hours',
    icon: CircleFadingPlus,
    openScreen: (navigation) => navigation.navigate('NewStory'),
  },
  {
    title: 'Spot',
    subtitle: 'Add to the map',
    icon: MapPinPlus,
    openScreen: (navigation) => navigation.navigate('NewSpot'),
  },
  {
    title: 'Journal entry',
    subtitle: 'Only you can see it',
    icon: NotebookPen,
    openScreen: (navigation) => navigation.navigate('NewJournalEntry'),
  },
  {
    title: 'Article',
    subtitle: 'Goes to review',
    icon: FileText,
    roles: WRITER_ROLES,
    openScreen: (navigation) => openWorkEditor(navigation, 'article'),
  },
  {
    title: 'Recipe',
    subtitle: 'Goes to review',
    icon: ChefHat,
    roles: WRITER_ROLES,
    openScreen: (navigation) => openWorkEditor(navigation, 'recipe'),
  },
];
