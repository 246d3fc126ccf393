import { VERDICT_STYLES } from '@/components/knowledge/verdicts';
import { Chip, ChipField, type ChipOption } from '@/components/ui';
import { SECTION_LABELS, TOPIC_SECTIONS } from '@/constants/knowledge';
import type { ArticleSection, MythVerdict } from '@/dtos';

import type { WorkFieldProps } from './field-props';
import { HeadlineFields } from './HeadlineFields';
import { MarkdownField } from './MarkdownField';

const WRITABLE_SECTIONS: ArticleSection[] = [...TOPIC_SECTIONS, 'myth'];
const SECTION_OPTIONS = WRITABLE_SECTIONS.map((value) => ({ value, label: SECTION_LABELS[value] }));
const VERDICT_OPTIONS: ChipOption<MythVerdict>[] = Object.values(VERDICT_STYLES);

interface ChoiceFieldProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value?: Value;
  error?: string;
  onChange: (value: Value) => void;
}

function ChoiceField<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: ChoiceFieldProps<Value>) {
  return (
    <ChipField role="radiogroup" label={label} error={error}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipField>
  );
}

/** The fields of an article or myth check. */
export function ArticleFields(props: WorkFieldProps) {
  const { form, errors, onChange } = props;
  return (
    <>
      <ChoiceField
        label="Section"
        options={SECTION_OPTIONS}
        value={form.section}
        error={errors['content.section']}
        onChange={(section) => onChange({ section })}
      />
      <HeadlineFields {...props} />
      {form.section === 'myth' && (
        <ChoiceField
          label="Verdict"
          options={VERDICT_OPTIONS}
          value={form.verdict}
          error={errors['content.verdict']}
          onChange={(verdict) => onChange({ verdict })}
        />
      )}
      <MarkdownField
        label="Text"
        placeholder="Start writing…"
        minHeight={240}
        value={form.body}
        error={errors['content.body']}
        onChange={(body) => onChange({ body })}
      />
    </>
  );
}
