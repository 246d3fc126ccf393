import { useMutation } from '@tanstack/react-query';
import { type File } from 'lucide-react';
import { useNavigate } from 'react-router';

import { BYTES_PER_MEGABYTE } from '@/constants/media';
import type { SpotImport } from '@/dtos';
import { getErrorMessage, isApiError, UserFacingError } from '@/services/api-error';
import { pluralise } from '@/utils/format';
import { FilePicker } from '@console/components/form/FilePicker';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { Card } from '@console/components/ui/Card';
import { Notice } from '@console/components/ui/Notice';
import { Tag, TagRow } from '@console/components/ui/Tag';
import { Hint } from '@console/components/ui/Text';
import { api } from '@console/services/api';

import { ImportPreview } from './ImportPreview';

const MAX_FILE_MEGABYTES = 4;

/** Encodes the raw bytes, because the server detects the text encoding. */
async function encodeBase64(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function previewFile(file: File) {
  if (file.size === 0) throw new UserFacingError('This file is empty.');
  if (file.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new UserFacingError(`Choose a file of at most ${MAX_FILE_MEGABYTES} MB.`);
  const encodedFile = await encodeBase64(file);
  return {
    encodedFile,
    preview: await api.post('/staff/spot-imports/preview', { body: { file: encodedFile } }),
  };
}

function FileErrors({ error }: { error: Error }) {
  const rowMessages = Object.entries(isApiError(error) ? error.fields : {})
    .sort(([first], [second]) => first.localeCompare(second, 'en', { numeric: true }))
    .map(([, message]) => message);
  return (
    <Notice tone="danger">
      {[...new Set([getErrorMessage(error), ...rowMessages])].map((message) => (
        <p key={message} className="first:font-semibold">
          {message}
        </p>
      ))}
    </Notice>
  );
}

/** Imports pharmacies and shops from a CSV file, after a preview. */
export function SpotImportPage() {
  const navigate = useNavigate();
  const { mutate, data, error, isPending, variables: file } = useMutation({ mutationFn: previewFile });

  function confirmImport(encodedFile: string, { newCount }: SpotImport) {
    openReasonDialog({
      title: `Import ${pluralise(newCount, 'spot')}?`,
      description: 'They appear on every member’s map.',
      submitLabel: 'Import',
      successMessage: 'Spots imported',
      async onSubmit({ reason }) {
        await api.post('/staff/spot-imports', { body: { file: encodedFile, reason } });
        await navigate('/spots');
      },
    });
  }

  return (
    <PageFrame
      parent={{ to: '/spots', label: 'Spots' }}
      title="Import spots"
      subtitle="You’ll see a preview first. If one row has a problem, nothing is imported."
    >
      <Card>
        <FilePicker
          accept=".csv,.tsv,.txt"
          title={file?.name ?? 'Choose a CSV file, or drop it here'}
          hint={
            file
              ? 'Choose or drop another CSV file to replace it'
              : `As your spreadsheet saves it, up to ${MAX_FILE_MEGABYTES} MB`
          }
          isBusy={isPending}
          onPick={mutate}
        />
        <TagRow>
          <Hint>Columns</Hint>
          {['name', 'type (pharmacy or shop)', 'lat', 'lon'].map((name) => (
            <Tag key={name} tone="primary" label={name} />
          ))}
          <Hint>and, if you have them,</Hint>
          {['city', 'address', 'description'].map((name) => (
            <Tag key={name} label={name} />
          ))}
        </TagRow>
      </Card>
      {error && <FileErrors error={error} />}
      {data && (
        <ImportPreview
          preview={data.preview}
          onImport={() => confirmImport(data.encodedFile, data.preview)}
        />
      )}
    </PageFrame>
  );
}
