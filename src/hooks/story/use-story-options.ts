import AtSign from 'lucide-react-native/icons/at-sign';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import Trash from 'lucide-react-native/icons/trash';

import type { Story } from '@/dtos';
import { createBlockAction, createReportAction } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeleteStory, useRemoveOwnStoryTag } from '@/queries/story/use-story-mutations';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

/** Returns the entries of a story's options menu. */
export function useStoryOptions(story: Story): SheetAction[] {
  const me = useMe();
  const navigation = useAppNavigation();
  const blockMember = useBlockMember();
  const { mutateAsync: deleteStory } = useDeleteStory();
  const { mutateAsync: removeOwnTag } = useRemoveOwnStoryTag();
  const { author } = story;

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete this story?',
      message: 'It won’t be kept in your archive. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Story deleted',
      action: () => deleteStory(story.id),
    });
  const confirmTagRemoval = () =>
    runConfirmedAction({
      title: 'Remove your tag?',
      message: `Your name comes off this story. We won’t tell ${author.displayName}.`,
      confirmLabel: 'Remove',
      successMessage: 'Tag removed',
      action: () => removeOwnTag(story),
    });

  if (author.id === me.id) {
    return [
      { label: 'New story', icon: CircleFadingPlus, onPress: () => navigation.navigate('NewStory') },
      { label: 'Delete story', icon: Trash, destructive: true, onPress: confirmDeletion },
    ];
  }
  const isTagged = story.tags.some((tag) => tag.targetId === me.id);
  return [
    ...(isTagged ? [{ label: 'Remove my tag', icon: AtSign, onPress: confirmTagRemoval }] : []),
    createReportAction({ kind: 'story', id: story.id, author }),
    createBlockAction(author, blockMember),
  ];
}
