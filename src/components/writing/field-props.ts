import type { WorkFieldErrors, WorkForm } from '@/utils/writing/work-form';

/** What each group of the editor's fields receives. */
export interface WorkFieldProps {
  form: WorkForm;
  errors: WorkFieldErrors;
  onChange: (changes: Partial<WorkForm>) => void;
}
