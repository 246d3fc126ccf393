import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { WORK_LIMITS } from '@/constants/writing';
import type { SafetyAlert } from '@/dtos';
import { EMPTY_SOURCE } from '@/utils/writing/work-form';
import { FieldRow } from '@console/components/form/Form';
import { FormDialog } from '@console/components/form/FormDialog';
import { TextField } from '@console/components/form/TextField';
import { api } from '@console/services/api';

const DEFAULT_DURATION_DAYS = 14;

/** Publishes a safety alert under `id`, or replaces `alert`. */
export function AlertDialog({ id, alert }: { id: string; alert?: SafetyAlert }) {
  const { title = '', body = '', region = '', source = EMPTY_SOURCE } = alert ?? {};
  const expiresAt = format(
    alert?.expiresAt ?? addDays(new Date(), DEFAULT_DURATION_DAYS),
    "yyyy-MM-dd'T'HH:mm",
  );
  return (
    <FormDialog
      isWide
      title={alert ? 'Edit safety alert' : 'New safety alert'}
      description="Every member sees it at the top of Learn until it expires."
      submitLabel="Publish"
      successMessage="Alert published"
      defaultValues={{ title, body, region, source, expiresAt, reason: '' }}
      onSubmit={(values) =>
        api.put('/staff/alerts/{id}', {
          path: { id },
          body: { ...values, expiresAt: new Date(values.expiresAt).toISOString() },
        })
      }
    >
      {({ control }) => (
        <>
          <TextField
            required
            control={control}
            name="title"
            label="Title"
            characterLimit={WORK_LIMITS.titleLength}
          />
          <TextField
            required
            control={control}
            name="body"
            label="Warning"
            rows={4}
            hint="What was found, how to recognise it and what to do."
          />
          <FieldRow>
            <TextField required control={control} name="region" label="Region" />
            <TextField required control={control} name="expiresAt" label="Expires" type="datetime-local" />
          </FieldRow>
          <FieldRow>
            <TextField required control={control} name="source.title" label="Source name" />
            <TextField
              required
              control={control}
              name="source.url"
              label="Source link"
              type="url"
              placeholder="https://"
            />
          </FieldRow>
        </>
      )}
    </FormDialog>
  );
}
