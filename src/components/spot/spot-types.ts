import type { LucideIcon } from 'lucide-react-native';
import Cross from 'lucide-react-native/icons/cross';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';

import type { SpotType } from '@/dtos';
import type { ColorToken } from '@/theme';

import communityCover from '../../../assets/spots/community.jpg';
import pharmacyCover from '../../../assets/spots/pharmacy.jpg';
import shopCover from '../../../assets/spots/shop.jpg';

interface SpotTypeStyle {
  label: string;
  icon: LucideIcon;
  pinClass: string;
  pinColor: ColorToken;
  /** The fill behind the pin where a spot has no picture. */
  tileClass: string;
  /** The drawing at the top of the page of a spot that has no picture. */
  cover: number;
}

/** How each type of spot is named and drawn. */
export const SPOT_TYPES: Record<SpotType, SpotTypeStyle> = {
  community: {
    label: 'Spot',
    icon: Trees,
    pinClass: 'bg-primary',
    pinColor: 'on-primary',
    tileClass: 'bg-primary-soft',
    cover: communityCover,
  },
  pharmacy: {
    label: 'Pharmacy',
    icon: Cross,
    pinClass: 'bg-pharmacy',
    pinColor: 'on-picture',
    tileClass: 'bg-pharmacy/20',
    cover: pharmacyCover,
  },
  shop: {
    label: 'Shop',
    icon: Store,
    pinClass: 'bg-accent',
    pinColor: 'on-accent',
    tileClass: 'bg-accent-soft',
    cover: shopCover,
  },
};
