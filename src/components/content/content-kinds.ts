import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';

import type { ContentKind } from '@/dtos';

/** How each kind of shared content is named and drawn. */
export const CONTENT_KINDS = {
  post: { label: 'Post', icon: ImageIcon },
  story: { label: 'Story', icon: CircleFadingPlus },
  article: { label: 'Article', icon: FileText },
  recipe: { label: 'Recipe', icon: ChefHat },
  spot: { label: 'Spot', icon: MapPin },
  product: { label: 'Product', icon: Package },
} satisfies Record<ContentKind, unknown>;
