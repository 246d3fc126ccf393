import { Clapperboard, Trash2 } from 'lucide-react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Media, MediaType } from '@/dtos';
import { getErrorMessage } from '@/services/api-error';
import { IconButton } from '@console/components/ui/Button';
import { Thumbnail } from '@console/components/ui/Pictures';
import { MEDIA_RULES, useMediaUpload } from '@console/hooks/use-media-upload';

import { FieldFrame, type FieldProps } from './Field';
import { FilePicker } from './FilePicker';

/** A field that uploads a photo or video, and holds its Media or null. */
export function MediaField<Values extends FieldValues>({
  control,
  name,
  label,
  type,
}: FieldProps<Values> & { type: MediaType }) {
  const { field, fieldState } = useController({ control, name });
  const { upload, percent } = useMediaUpload(type, field.onChange);
  const { mimeTypes, formats, maxMegabytes } = MEDIA_RULES[type];
  const media: Media | null = field.value;
  const idleTitle = media ? 'Replace the file' : 'Choose a file, or drop it here';

  return (
    <FieldFrame
      label={label}
      error={upload.isError ? getErrorMessage(upload.error) : fieldState.error?.message}
    >
      {(inputProps) => (
        <div className="flex items-center gap-3">
          {media && <Thumbnail url={media.thumbnailUrl} icon={Clapperboard} />}
          <FilePicker
            {...inputProps}
            accept={mimeTypes.join(',')}
            title={upload.isPending ? `Uploading… ${percent}%` : idleTitle}
            hint={`${formats}, up to ${maxMegabytes} MB`}
            isBusy={upload.isPending}
            onPick={upload.mutate}
          />
          {media && (
            <IconButton
              icon={Trash2}
              label={`Remove ${label.toLowerCase()}`}
              onClick={() => field.onChange(null)}
            />
          )}
        </div>
      )}
    </FieldFrame>
  );
}
