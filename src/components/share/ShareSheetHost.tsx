import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { AudienceRow } from '@/components/composer/AudienceRow';
import { Button, SearchField, Sheet, SwitchRow, Tag } from '@/components/ui';
import { MAX_SHARE_CHAT_COUNT } from '@/constants/chat';
import type { ContentRef } from '@/dtos';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSelection } from '@/hooks/use-selection';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOutbox } from '@/outbox/use-outbox';
import { showQueuedToast } from '@/services/queued-toast';
import { getLastAudience, setLastAudience } from '@/stores/audience.store';
import { closeShareSheet, useShareSheetStore } from '@/stores/share-sheet.store';
import { formatShareDestination, type ShareTarget } from '@/utils/chat/share-targets';

import { ShareTargetGrid } from './ShareTargetGrid';

function ShareSheet({ card, isVisible }: { card: ContentRef; isVisible: boolean }) {
  const outbox = useOutbox();
  const selection = useSelection<ShareTarget>(MAX_SHARE_CHAT_COUNT);
  const [searchText, setSearchText] = useState('');
  const [includesStory, setIncludesStory] = useState(false);
  const [audience, setAudience] = useState(getLastAudience);
  const searchTerm = useDebouncedValue(searchText.trim());
  const targets = selection.items;
  const destination = formatShareDestination(targets.length, includesStory);

  const queueShare = useSingleFlight(async () => {
    // The button stays on screen during the closing animation.
    if (!isVisible) return;
    if (targets.length > 0) {
      const chatIds = targets.flatMap(({ chatId }) => chatId ?? []);
      const userIds = targets.filter(({ chatId }) => !chatId).map(({ id }) => id);
      await outbox.enqueue('share', { card, chatIds, userIds });
    }
    if (includesStory) {
      await outbox.enqueue('story', { sharedRef: card, audience, media: [] });
      setLastAudience(audience);
    }
    closeShareSheet();
    showQueuedToast(destination);
  });

  return (
    <Sheet
      visible={isVisible}
      title="Share"
      trailing={
        <Tag
          label={`${targets.length} of ${MAX_SHARE_CHAT_COUNT} chats`}
          tone={selection.isFull ? 'accent' : 'primary'}
        />
      }
      onClose={closeShareSheet}
    >
      <SearchField placeholder="Search chats" value={searchText} onChangeText={setSearchText} />
      <View className="-my-1.5">
        <SwitchRow
          icon={CircleFadingPlus}
          title="My story"
          subtitle="Visible for 24 hours"
          value={includesStory}
          onChange={setIncludesStory}
        />
        {includesStory && <AudienceRow value={audience} onChange={setAudience} />}
      </View>
      <ShareTargetGrid searchTerm={searchTerm} selection={selection} />
      <Button
        label={destination ? `Send to ${destination}` : 'Send'}
        disabled={!destination}
        onPress={queueShare}
      />
    </Sheet>
  );
}

/** Renders the sheet of `openShareSheet`, with an empty selection at each opening. */
export function ShareSheetHost() {
  const { card, isVisible, openCount } = useShareSheetStore();
  return card && <ShareSheet key={openCount} card={card} isVisible={isVisible} />;
}
