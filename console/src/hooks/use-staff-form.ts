import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';

import { isApiError, UserFacingError } from '@/services/api-error';
import { queryClient } from '@console/services/query-client';
import { formatIdentifier } from '@console/utils/format';

import { UPLOAD_MUTATION_KEY } from './use-media-upload';

const CONFLICT_STATUS = 409;

/** How a form starts, and how it reads a refusal. */
export interface StaffFormOptions<Values extends FieldValues> {
  defaultValues: Values & DefaultValues<Values>;
  /** Converts the server's name of a field to the form's, where they differ. */
  mapFieldName?: (serverName: string) => string;
}

/** Why the last submission failed. */
export interface FormFailure {
  error: unknown;
  isConflict: boolean;
  /** The messages for fields that the form does not have. */
  details: string[];
}

function formatFieldPath(path: string): string {
  const segments = path.replace(/^content\./, '').split('.');
  return formatIdentifier(
    segments.map((segment) => (/^\d+$/.test(segment) ? Number(segment) + 1 : segment)).join(' '),
  );
}

/**
 * Runs a form whose rules the server holds: it ignores a second submit while one is in flight, puts a refusal
 * beside its possibly nested field, and reloads the page's data after a conflict.
 */
export function useStaffForm<Values extends FieldValues>(options: StaffFormOptions<Values>) {
  const { defaultValues, mapFieldName = (serverName) => serverName } = options;
  const form = useForm<Values>({ defaultValues });
  const [failure, setFailure] = useState<FormFailure>();
  const { isDirty, isSubmitting } = form.formState;

  const isFormField = (name: string): name is Path<Values> => name.split('.')[0] in defaultValues;

  function showFailure(error: unknown) {
    const details: string[] = [];
    let shouldFocus = true;
    for (const [serverName, message] of Object.entries(isApiError(error) ? error.fields : {})) {
      const name = mapFieldName(serverName);
      if (isFormField(name)) {
        form.setError(name, { type: 'server', message }, { shouldFocus });
        shouldFocus = false;
      } else {
        details.push(`${formatFieldPath(serverName)}: ${message}`);
      }
    }
    const isConflict = isApiError(error) && error.status === CONFLICT_STATUS;
    if (isConflict) void queryClient.invalidateQueries();
    const hasMarkedField = !shouldFocus;
    setFailure(
      hasMarkedField
        ? { error: new UserFacingError('Please check the marked fields.'), isConflict: false, details }
        : { error, isConflict, details },
    );
  }

  function clearFailure() {
    setFailure(undefined);
    form.clearErrors();
  }

  function submitForm(sendValues: (values: Values) => Promise<unknown>) {
    if (isSubmitting) return;
    clearFailure();
    if (queryClient.isMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0) {
      showFailure(new UserFacingError('Wait for the upload to finish, then try again.'));
      return;
    }
    void form.handleSubmit((values) => sendValues(values).catch(showFailure))();
  }

  return { form, submitForm, failure, clearFailure, isSubmitting, hasUnsavedInput: isDirty && !isSubmitting };
}
