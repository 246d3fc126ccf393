import { TextField } from '@/components/ui';
import { WORK_LIMITS } from '@/constants/writing';

import type { WorkFieldProps } from './field-props';

/** A work's title and summary, which for a myth check are its claim and reason. */
export function HeadlineFields({ form, errors, onChange }: WorkFieldProps) {
  const isMyth = form.section === 'myth';
  return (
    <>
      <TextField
        label={isMyth ? 'Claim' : 'Title'}
        placeholder={isMyth ? 'What people say' : 'What is it about?'}
        characterLimit={WORK_LIMITS.titleLength}
        value={form.title}
        error={errors['content.title']}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        multiline
        label={isMyth ? 'Reason' : 'Summary'}
        placeholder="In one or two sentences"
        characterLimit={WORK_LIMITS.summaryLength}
        style={{ minHeight: 76 }}
        value={form.summary}
        error={errors['content.summary']}
        onChangeText={(summary) => onChange({ summary })}
      />
    </>
  );
}
