import { useDeferredValue, useMemo } from 'react';
import { FormProvider, useWatch, type Control } from 'react-hook-form';

import type { Work, WorkKind } from '@/dtos';
import { getErrorMessage, isApiError } from '@/services/api-error';
import { FailureNotice } from '@console/components/form/FailureNotice';
import { Form } from '@console/components/form/Form';
import { ReasonField } from '@console/components/form/TextField';
import { UnsavedInputGuard } from '@console/components/form/UnsavedInputGuard';
import { Button } from '@console/components/ui/Button';
import { Card } from '@console/components/ui/Card';
import { Notice } from '@console/components/ui/Notice';
import { WorkView } from '@console/components/work/WorkView';
import { useWorkEditor } from '@console/hooks/use-work-editor';
import { WORK_FORMATS, type WorkFormat } from '@console/utils/work';
import { convertWorkValues, type WorkValues } from '@console/utils/work-values';

import { WorkFields } from './WorkFields';

function LivePreview({ control, kind }: { control: Control<WorkValues>; kind: WorkKind }) {
  const values = useDeferredValue(useWatch({ control, compute: (formValues: WorkValues) => formValues }));
  // The memoised element lets a keystroke render before the Markdown is parsed again.
  return useMemo(() => {
    const { content } = convertWorkValues(values);
    return (
      <WorkView
        work={{ kind, content, cover: values.cover ?? undefined, video: values.video ?? undefined }}
      />
    );
  }, [kind, values]);
}

function SaveFailure({ failure, savedWork, conflictResolution }: ReturnType<typeof useWorkEditor>) {
  if (!savedWork || !isApiError(failure?.error, 'version_conflict'))
    return <FailureNotice failure={failure} />;
  const resolveConflict = (keepOwnInput: boolean) =>
    conflictResolution.mutate({ id: savedWork.id, keepOwnInput });
  return (
    <Notice tone="danger">
      <p>Someone else saved this while you were editing. Which version should stay?</p>
      <div className="flex flex-wrap gap-2">
        <Button compact variant="secondary" label="Keep mine" onClick={() => resolveConflict(true)} />
        <Button
          compact
          variant="secondary"
          label="Discard mine, load theirs"
          onClick={() => resolveConflict(false)}
        />
      </div>
      {conflictResolution.isError && <p>{getErrorMessage(conflictResolution.error)}</p>}
    </Notice>
  );
}

/** The form of a new work of `format`, or of `work`, beside its preview. */
export function WorkEditor({ format, work }: { format: WorkFormat; work?: Work }) {
  const editor = useWorkEditor(format, work);
  const { form, submitForm, isSubmitting } = editor;

  return (
    <FormProvider {...form}>
      <Form className="space-y-5" onSubmit={() => submitForm(editor.saveDraft)}>
        <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-2">
          <div className="space-y-5">
            <WorkFields format={format} />
          </div>
          <Card title="Preview">
            <LivePreview control={form.control} kind={WORK_FORMATS[format].kind} />
          </Card>
        </div>
        <div className="shadow-floating sticky bottom-0 !-mb-8 space-y-3 rounded-t-card border border-b-0 border-border bg-surface px-6 py-3">
          <SaveFailure {...editor} />
          <div className="flex items-start gap-4">
            <ReasonField />
            <div className="flex gap-2 pt-6">
              <Button type="submit" variant="secondary" label="Save draft" />
              <Button
                label="Save and publish"
                isBusy={isSubmitting}
                onClick={() => submitForm(editor.saveAndPublish)}
              />
            </div>
          </div>
        </div>
      </Form>
      {editor.hasUnsavedInput && <UnsavedInputGuard />}
    </FormProvider>
  );
}
