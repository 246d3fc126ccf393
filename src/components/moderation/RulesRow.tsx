import BookOpen from 'lucide-react-native/icons/book-open';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The row that opens the community rules. */
export function RulesRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={BookOpen}
      title="Community rules"
      onPress={() => navigation.navigate('Legal', { page: 'rules' })}
    />
  );
}
