import { getErrorMessage } from '@/services/api-error';
import { Notice } from '@console/components/ui/Notice';
import type { FormFailure } from '@console/hooks/use-staff-form';

/** Says why a form was not saved. */
export function FailureNotice({ failure }: { failure: FormFailure | undefined }) {
  if (!failure) return null;
  return (
    <Notice tone="danger">
      <p>{getErrorMessage(failure.error)}</p>
      {failure.isConflict && <p>Your change wasn’t applied.</p>}
      {failure.details.map((detail) => (
        <p key={detail}>{detail}</p>
      ))}
    </Notice>
  );
}
