import type { LucideIcon } from 'lucide-react-native';
import Citrus from 'lucide-react-native/icons/citrus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Network from 'lucide-react-native/icons/network';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';

import type { QuizCategory } from '@/dtos';

/** The name and icon of each quiz category. */
export const QUIZ_CATEGORIES: Record<QuizCategory, { label: string; icon: LucideIcon }> = {
  basics: { label: 'Basics', icon: Sprout },
  cannabinoids: { label: 'Cannabinoids', icon: Network },
  health: { label: 'Health', icon: HeartPulse },
  law: { label: 'Law', icon: Scale },
  safety: { label: 'Safety', icon: ShieldCheck },
  terpenes: { label: 'Terpenes', icon: Citrus },
};
