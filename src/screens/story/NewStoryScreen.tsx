import { View } from 'react-native';

import { LightStatusBar } from '@/components/containers';
import { StoryEditor } from '@/components/story-editor/StoryEditor';
import { StorySourcePicker } from '@/components/story-editor/StorySourcePicker';
import { useStoryEditor } from '@/hooks/story/use-story-editor';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Picks a photo or video, then edits and shares it as a story. */
export function NewStoryScreen() {
  const navigation = useAppNavigation();
  const { draft, mediaError, isPreparing, chooseMedia, editDraft, shareStory } = useStoryEditor();

  return (
    <View className="flex-1 bg-picture">
      <LightStatusBar />
      {draft ? (
        <StoryEditor draft={draft} onEdit={editDraft} onShare={shareStory} onClose={navigation.goBack} />
      ) : (
        <StorySourcePicker
          isPreparing={isPreparing}
          error={mediaError}
          onSelect={chooseMedia}
          onClose={navigation.goBack}
        />
      )}
    </View>
  );
}
