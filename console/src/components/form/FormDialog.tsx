import { useState, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import type { StaffReason } from '@/dtos';
import { Button } from '@console/components/ui/Button';
import { Dialog } from '@console/components/ui/Dialog';
import { useStaffForm, type StaffFormOptions } from '@console/hooks/use-staff-form';
import { queryClient } from '@console/services/query-client';
import { closeDialog, openDialog } from '@console/stores/dialog.store';
import { showToast } from '@console/stores/toast.store';

import { FailureNotice } from './FailureNotice';
import { Form } from './Form';
import { ReasonField } from './TextField';
import { DiscardDialog, UnsavedInputGuard } from './UnsavedInputGuard';

interface DialogTexts {
  title: string;
  description?: string;
  submitLabel?: string;
  successMessage: string;
  /** Who reads the reason besides staff, such as "The author". */
  reasonReader?: string;
  destructive?: boolean;
}

interface FormDialogProps<Values extends StaffReason> extends DialogTexts, StaffFormOptions<Values> {
  isWide?: boolean;
  onSubmit: (values: Values) => Promise<unknown>;
  children?: (form: UseFormReturn<Values>) => ReactNode;
}

/** A form for `openDialog` that ends with the reason of a staff action, and reloads the page's data once saved. */
export function FormDialog<Values extends StaffReason>(props: FormDialogProps<Values>) {
  const { title, description, submitLabel = 'Save', isWide, destructive, children } = props;
  const { form, submitForm, failure, isSubmitting, hasUnsavedInput } = useStaffForm<Values>(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveValues(values: Values) {
    await props.onSubmit(values);
    await queryClient.invalidateQueries();
    closeDialog();
    showToast(props.successMessage);
  }

  function requestClose() {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else if (!isSubmitting) closeDialog();
  }

  return (
    <FormProvider {...form}>
      <Dialog title={title} description={description} isWide={isWide} onDismiss={requestClose}>
        <Form className="flex min-h-0 flex-col" onSubmit={() => submitForm(saveValues)}>
          <div className="relative space-y-4 overflow-y-auto px-7 pb-5 pt-1">
            {children?.(form)}
            <ReasonField reader={props.reasonReader} />
          </div>
          <div className="space-y-4 border-t border-border/50 px-7 py-5">
            <FailureNotice failure={failure} />
            <div className="flex justify-end gap-2">
              <Button variant="secondary" label="Cancel" onClick={requestClose} />
              <Button
                type="submit"
                variant={destructive ? 'danger' : 'primary'}
                label={submitLabel}
                isBusy={isSubmitting}
              />
            </div>
          </div>
        </Form>
      </Dialog>
      {hasUnsavedInput && <UnsavedInputGuard />}
      {isConfirmingDiscard && (
        <DiscardDialog onCancel={() => setIsConfirmingDiscard(false)} onConfirm={closeDialog} />
      )}
    </FormProvider>
  );
}

type SendReason = (body: StaffReason) => Promise<unknown>;

/** Asks for the reason of an action, then runs it. */
export function openReasonDialog(props: DialogTexts & { onSubmit: SendReason }): void {
  openDialog(<FormDialog defaultValues={{ reason: '' }} {...props} />);
}

/** Asks for the reason to delete the record called `name`, then deletes it. */
export function openDeleteDialog(
  name: string,
  description: string,
  onSubmit: SendReason,
  reasonReader?: string,
): void {
  openReasonDialog({
    title: `Delete “${name}”?`,
    description,
    submitLabel: 'Delete',
    successMessage: 'Deleted',
    reasonReader,
    destructive: true,
    onSubmit,
  });
}
