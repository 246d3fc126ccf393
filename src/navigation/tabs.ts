import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType } from 'react';

import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { OwnProfileScreen } from '@/screens/profile/OwnProfileScreen';
import { MapScreen } from '@/screens/spot/MapScreen';

export interface TabDefinition {
  screen: ComponentType<never>;
  /** The deep link path. */
  linking: string;
  label: string;
  icon: LucideIcon;
}

/** The tabs by route name, in display order. */
export const tabs = {
  Home: { screen: HomeScreen, linking: 'home', label: 'Home', icon: House },
  Learn: { screen: LearnScreen, linking: 'learn', label: 'Learn', icon: BookOpen },
  Map: { screen: MapScreen, linking: 'map', label: 'Map', icon: MapIcon },
  Chats: { screen: ChatsScreen, linking: 'chats', label: 'Chats', icon: MessageCircle },
  OwnProfile: { screen: OwnProfileScreen, linking: 'profile', label: 'Profile', icon: UserRound },
} satisfies Record<string, TabDefinition>;
