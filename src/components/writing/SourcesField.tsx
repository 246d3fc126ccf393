import { TextField } from '@/components/ui';
import { WORK_LIMITS } from '@/constants/writing';
import { EMPTY_SOURCE } from '@/utils/writing/work-form';

import type { WorkFieldProps } from './field-props';
import { ListField } from './ListField';

/** The titles and addresses that a work cites. */
export function SourcesField({ form, errors, onChange }: WorkFieldProps) {
  return (
    <ListField
      noun="source"
      items={form.sources}
      emptyItem={EMPTY_SOURCE}
      maxCount={WORK_LIMITS.sourceCount}
      onChange={(sources) => onChange({ sources })}
      renderItem={(source, index, updateSource) => (
        <>
          <TextField
            hideLabel
            label={`Name of source ${index + 1}`}
            placeholder="Publisher and title"
            value={source.title}
            error={errors[`content.sources.${index}.title`]}
            onChangeText={(title) => updateSource({ title })}
          />
          <TextField
            hideLabel
            label={`Address of source ${index + 1}`}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={source.url}
            error={errors[`content.sources.${index}.url`]}
            onChangeText={(url) => updateSource({ url })}
          />
        </>
      )}
    />
  );
}
