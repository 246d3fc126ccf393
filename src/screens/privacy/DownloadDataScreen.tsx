import { useKeepAwake } from 'expo-keep-awake';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Button, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { useDataExport } from '@/queries/account/use-data-export';
import { getErrorMessage } from '@/services/api-error';

const BYTES_PER_MEGABYTE = 1_000_000;

function DownloadProgress({ byteCount, onCancel }: { byteCount: number; onCancel: () => void }) {
  // A locked screen would suspend the app and break the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Notice
      tone="primary"
      icon={Download}
      title={
        byteCount > 0 ? `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB so far.` : 'Packing your data.'
      }
      message="Keep Sepal open."
      action={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}

/** Downloads everything that the account holds as one archive. */
export function DownloadDataScreen() {
  const { byteCount, error, isDownloading, startDownload, cancelDownload } = useDataExport();

  return (
    <ScrollScreen
      header={<ScreenHeader title="Download my data" />}
      footer={
        <View className="gap-3">
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          {isDownloading && <DownloadProgress byteCount={byteCount} onCancel={cancelDownload} />}
          <Button icon={Download} label="Download" loading={isDownloading} onPress={startDownload} />
        </View>
      }
    >
      <Text color="foreground-muted">
        You get one ZIP file and choose where it goes. Sepal keeps no copy of it.
      </Text>
      <Notice
        tone="accent"
        icon={LockOpen}
        title="The file isn’t encrypted."
        message="Anyone who has it can read it, so keep it somewhere private."
      />
      <RowGroup title="What’s inside">
        <ListRow icon={UserRound} title="Your account" subtitle="Profile, consents and settings" />
        <ListRow
          icon={Images}
          title="What you shared"
          subtitle="Posts, stories, comments, messages and spots, with your photos and videos"
        />
        <ListRow icon={NotebookPen} title="Your journal" subtitle="Every entry that has synced" />
        <ListRow
          icon={UsersRound}
          title="What you did"
          subtitle="Buddies, follows, likes, bookmarks and quiz answers"
        />
      </RowGroup>
    </ScrollScreen>
  );
}
