import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AudienceRow } from '@/components/composer/AudienceRow';
import { DraftMediaField } from '@/components/composer/DraftMediaField';
import { PostForm } from '@/components/composer/PostForm';
import { SpotPickerRow } from '@/components/spot/SpotPickerRow';
import { Button, Notice, RowGroup } from '@/components/ui';
import type { Audience } from '@/dtos';
import { usePostComposer } from '@/hooks/composer/use-post-composer';
import { setLastAudience } from '@/stores/audience.store';
import { updatePostDraft } from '@/stores/post-draft.store';
import { isPostTextValid } from '@/utils/post/post-validation';

function selectAudience(audience: Audience) {
  updatePostDraft({ audience });
  setLastAudience(audience);
}

/** The composer: photos and videos, a caption, a spot and an audience. */
export function NewPostScreen() {
  const { draft, mediaError, isPreparing, addMedia, sharePost } = usePostComposer();
  const altTexts = draft.media.map((media) => media.altText);
  const canShare = !isPreparing && isPostTextValid(draft.caption, altTexts);

  return (
    <PostForm
      title="New post"
      caption={draft.caption}
      onChangeCaption={(caption) => updatePostDraft({ caption })}
      mediaField={
        <DraftMediaField
          items={draft.media}
          isPreparing={isPreparing}
          error={mediaError}
          onChange={(media) => updatePostDraft({ media })}
          onAdd={addMedia}
        />
      }
      submitButton={<Button label="Share post" disabled={!canShare} onPress={sharePost} />}
    >
      <RowGroup>
        <SpotPickerRow spotName={draft.spot?.name} onChange={(spot) => updatePostDraft({ spot })} />
        <AudienceRow value={draft.audience} onChange={selectAudience} />
      </RowGroup>
      <Notice tone="plain" icon={ShieldCheck} message="Location data is removed from your uploads." />
    </PostForm>
  );
}
