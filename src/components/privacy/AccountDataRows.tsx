import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The rows that lead to the data download and to account deletion. */
export function AccountDataRows() {
  const navigation = useAppNavigation();

  return (
    <>
      <ListRow icon={Download} title="Download my data" onPress={() => navigation.navigate('DownloadData')} />
      <ListRow
        icon={Trash}
        title="Delete account"
        destructive
        trailing={null}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
