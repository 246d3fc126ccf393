import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { ListRow, RowGroup } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/legal.gen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Links to the community rules, the privacy text and the contact details. */
export function AboutSection() {
  const navigation = useAppNavigation();

  return (
    <RowGroup title="About Sepal">
      <ListRow
        icon={HeartHandshake}
        title={LEGAL_PAGES.rules.title}
        onPress={() => navigation.navigate('Legal', { page: 'rules' })}
      />
      <ListRow
        icon={FileText}
        title={LEGAL_PAGES.privacy.title}
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
      <ListRow icon={LifeBuoy} title="Contact" onPress={() => navigation.navigate('Contact')} />
    </RowGroup>
  );
}
