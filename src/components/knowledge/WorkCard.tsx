import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui';
import { openContent } from '@/hooks/navigation/open-content';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { WorkListing } from '@/utils/knowledge/work-listing';

import { CoverRow } from './CoverRow';

/** The icon of each kind of work. */
export const WORK_ICONS = { article: BookOpen, recipe: ChefHat };

/** A list card that opens an article or recipe. */
export function WorkCard({ work, trailing }: { work: WorkListing; trailing?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <Card className="p-2.5">
      <CoverRow
        {...work}
        icon={WORK_ICONS[work.kind]}
        trailing={trailing}
        onPress={() => openContent(navigation, work)}
      />
    </Card>
  );
}
