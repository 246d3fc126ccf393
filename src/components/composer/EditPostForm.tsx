import { useState } from 'react';
import { ScrollView } from 'react-native';

import { SpotPickerRow } from '@/components/spot/SpotPickerRow';
import { Button, RemoteImage, RowGroup } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useUpdatePost } from '@/queries/composer/use-update-post';
import { isApiError } from '@/services/api-error';
import { showErrorToast } from '@/services/error-toast';
import { showToast } from '@/stores/toast.store';
import { layout } from '@/theme';
import { isPostTextValid } from '@/utils/post/post-validation';

import { AudienceRow } from './AudienceRow';
import { formatMediaName, MEDIA_TILE_GAP, MediaTile } from './MediaTile';
import { PostForm } from './PostForm';

/** Edits the caption, alt texts, spot and audience of a published post. */
export function EditPostForm({ title, post }: { title: string; post: Post }) {
  const navigation = useAppNavigation();
  const { mutate, isPending, error } = useUpdatePost(post.id);
  const savedAltTexts = post.media.map((media) => media.altText ?? '');
  const [caption, setCaption] = useState(post.caption);
  const [audience, setAudience] = useState(post.audience);
  const [altTexts, setAltTexts] = useState(savedAltTexts);
  const [spotChange, setSpotChange] = useState<{ id: string | null; name?: string }>();
  const savedSpotName = post.spotUnavailable ? 'Not available' : post.spotName;
  const isDirty =
    spotChange !== undefined ||
    caption !== post.caption ||
    audience !== post.audience ||
    altTexts.some((altText, index) => altText !== savedAltTexts[index]);
  const { allowLeave } = useDiscardGuard(isDirty);

  function setAltText(mediaIndex: number, altText: string) {
    setAltTexts((current) => current.map((text, index) => (index === mediaIndex ? altText : text)));
  }

  function saveChanges() {
    mutate(
      { caption: caption.trim(), audience, altTexts, spotId: spotChange?.id },
      {
        onSuccess() {
          showToast('Your post is updated.', { tone: 'success' });
          allowLeave();
          navigation.goBack();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <PostForm
      title={title}
      caption={caption}
      captionError={isApiError(error) ? error.fields.caption : undefined}
      onChangeCaption={setCaption}
      mediaField={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4 grow-0 py-1.5"
          contentContainerStyle={{ gap: MEDIA_TILE_GAP, paddingHorizontal: layout.screenPadding }}
        >
          {post.media.map(({ key, type, thumbnailUrl, durationSec }, index) => (
            <MediaTile
              key={key}
              name={formatMediaName(type, index)}
              picture={
                thumbnailUrl ? <RemoteImage url={thumbnailUrl} alt="" className="h-full w-full" /> : null
              }
              altText={altTexts[index] ?? ''}
              durationSec={durationSec}
              onChangeAltText={(altText) => setAltText(index, altText)}
            />
          ))}
        </ScrollView>
      }
      submitButton={
        <Button
          label="Save changes"
          loading={isPending}
          disabled={!isDirty || !isPostTextValid(caption, altTexts)}
          onPress={saveChanges}
        />
      }
    >
      <RowGroup>
        <SpotPickerRow
          spotName={spotChange ? spotChange.name : savedSpotName}
          onChange={(spot) => setSpotChange(spot ?? { id: null })}
        />
        <AudienceRow value={audience} onChange={setAudience} />
      </RowGroup>
    </PostForm>
  );
}
