import {
  BookOpen,
  CalendarDays,
  Citrus,
  Flag,
  House,
  Inbox,
  Lightbulb,
  MapPin,
  Network,
  Scale,
  ScrollText,
  ShoppingBag,
  TextSearch,
  TriangleAlert,
  UsersRound,
  type LucideIcon,
} from 'lucide-react';

import type { StaffOverview } from '@/dtos';

/** One link of the sidebar. */
export interface NavigationEntry {
  to: string;
  label: string;
  icon: LucideIcon;
  countKey?: keyof StaffOverview & `${string}Count`;
}

/** The sidebar's links, in groups. */
export const NAVIGATION_GROUPS: { title?: string; entries: NavigationEntry[] }[] = [
  {
    entries: [
      { to: '/', label: 'Overview', icon: House },
      { to: '/audit', label: 'Audit log', icon: ScrollText },
    ],
  },
  {
    title: 'Community',
    entries: [
      { to: '/reports', label: 'Reports', icon: Flag, countKey: 'openCaseCount' },
      { to: '/appeals', label: 'Appeals', icon: Scale, countKey: 'openAppealCount' },
      { to: '/members', label: 'Members', icon: UsersRound },
      { to: '/terms', label: 'Watched terms', icon: TextSearch },
      { to: '/spots', label: 'Spots', icon: MapPin },
      { to: '/products', label: 'Products', icon: ShoppingBag },
    ],
  },
  {
    title: 'Learn',
    entries: [
      { to: '/review', label: 'Review', icon: Inbox, countKey: 'reviewCount' },
      { to: '/library', label: 'Library', icon: BookOpen },
      { to: '/terpenes', label: 'Terpenes', icon: Citrus },
      { to: '/cannabinoids', label: 'Cannabinoids', icon: Network },
      { to: '/questions', label: 'Quiz questions', icon: Lightbulb },
      { to: '/schedule', label: 'Daily quiz', icon: CalendarDays },
      { to: '/alerts', label: 'Safety alerts', icon: TriangleAlert, countKey: 'activeAlertCount' },
    ],
  },
];
