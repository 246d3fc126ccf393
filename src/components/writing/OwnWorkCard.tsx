import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { CoverRow } from '@/components/knowledge/CoverRow';
import { WORK_ICONS } from '@/components/knowledge/WorkCard';
import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { Card, IconButton, Tag, type Tone } from '@/components/ui';
import type { Work, WorkStatus } from '@/dtos';
import { openContent } from '@/hooks/navigation/open-content';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkOptions } from '@/hooks/writing/use-work-options';
import { startWorkDraft, type WorkDraft } from '@/stores/work-draft.store';
import { capitalise } from '@/utils/capitalise';
import { getThumbnailUrl } from '@/utils/knowledge/work-listing';

import { EditorNote } from './EditorNote';

const UNTITLED = 'Untitled';

const STATUS_STYLES: Record<WorkStatus, { label: string; icon: LucideIcon; tone: Tone }> = {
  draft: { label: 'Draft', icon: PenLine, tone: 'muted' },
  review: { label: 'In review', icon: Hourglass, tone: 'primary' },
  returned: { label: 'Returned', icon: Undo2, tone: 'accent' },
  published: { label: 'Published', icon: CircleCheck, tone: 'primary' },
  unpublished: { label: 'Unpublished', icon: EyeOff, tone: 'danger' },
};

function OptionsButton({ title, getDraftId }: { title: string; getDraftId: () => string }) {
  const showWorkOptions = useWorkOptions();
  return (
    <IconButton
      icon={EllipsisVertical}
      variant="plain"
      color="foreground-muted"
      label={`Options for ${title}`}
      className="-mr-2"
      onPress={() => showWorkOptions(getDraftId())}
    />
  );
}

/** One of the author's works with its status and the editors' note. */
export function OwnWorkCard({ work }: { work: Work }) {
  const navigation = useAppNavigation();
  const title = work.content.title || UNTITLED;
  const startDraft = () => startWorkDraft(work.kind, work);

  function handlePress() {
    if (work.status === 'published') openContent(navigation, work);
    else
      navigation.navigate(work.status === 'review' ? 'WorkPreview' : 'WorkEditor', { draftId: startDraft() });
  }

  return (
    <Card className="gap-2.5 p-2.5">
      <CoverRow
        title={title}
        label={`${capitalise(work.kind)} · ${format(work.updatedAt, 'd MMM yyyy')}`}
        imageUrl={getThumbnailUrl(work.cover)}
        icon={WORK_ICONS[work.kind]}
        trailing={<OptionsButton title={title} getDraftId={startDraft} />}
        onPress={handlePress}
      >
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Tag {...STATUS_STYLES[work.status]} />
          {work.live && work.status !== 'published' && <Tag label="Earlier version live" />}
          <ContentStatusTag status={work.moderationStatus} />
        </View>
      </CoverRow>
      <EditorNote note={work.editorNote} />
    </Card>
  );
}

/** A draft whose latest changes have not reached the server. */
export function LocalDraftCard({ draft }: { draft: WorkDraft }) {
  const navigation = useAppNavigation();
  const title = draft.form.title.trim() || UNTITLED;
  return (
    <Card className="p-2.5">
      <CoverRow
        title={title}
        label={capitalise(draft.kind)}
        imageUrl={getThumbnailUrl(draft.form.cover)}
        icon={WORK_ICONS[draft.kind]}
        trailing={<OptionsButton title={title} getDraftId={() => draft.id} />}
        onPress={() => navigation.navigate('WorkEditor', { draftId: draft.id })}
      >
        <Tag
          icon={Smartphone}
          tone={draft.refusal ? 'danger' : 'muted'}
          label={draft.refusal ? 'Needs your attention' : 'On this phone'}
          className="mt-1"
        />
      </CoverRow>
    </Card>
  );
}
