import { useFormContext, useWatch } from 'react-hook-form';

import { SECTION_LABELS, TOPIC_SECTIONS, VERDICT_LABELS } from '@/constants/knowledge';
import { WORK_LIMITS } from '@/constants/writing';
import { EMPTY_SOURCE } from '@/utils/writing/work-form';
import { SelectField } from '@console/components/form/ChoiceFields';
import { FieldRow } from '@console/components/form/Form';
import { ListField } from '@console/components/form/ListField';
import { MediaField } from '@console/components/form/MediaField';
import { TextField } from '@console/components/form/TextField';
import { Card } from '@console/components/ui/Card';
import { createOptions, listKeys } from '@console/utils/options';
import type { WorkFormat } from '@console/utils/work';
import type { WorkValues } from '@console/utils/work-values';

import { RecipeFields } from './RecipeFields';

const MAX_EPISODE_NUMBER = 999;
const SECTION_OPTIONS = createOptions(TOPIC_SECTIONS, (section) => SECTION_LABELS[section]);
const VERDICT_OPTIONS = createOptions(listKeys(VERDICT_LABELS), (verdict) => VERDICT_LABELS[verdict]);

const fieldLabels: Record<WorkFormat, Record<'title' | 'summary' | 'body', string>> = {
  article: { title: 'Title', summary: 'Summary', body: 'Text' },
  myth: { title: 'Claim', summary: 'Short answer', body: 'Text' },
  video: { title: 'Title', summary: 'Summary', body: 'Transcript' },
  recipe: { title: 'Title', summary: 'Summary', body: 'Notes (optional)' },
};

function findEpisodeNumberError(text: string): string | undefined {
  const number = Number(text);
  const isValid =
    text.trim() === '' || (Number.isInteger(number) && number >= 1 && number <= MAX_EPISODE_NUMBER);
  return isValid ? undefined : `Use a whole number from 1 to ${MAX_EPISODE_NUMBER}.`;
}

/** The fields of a work of `format`. None is required, because a draft may be incomplete. */
export function WorkFields({ format }: { format: WorkFormat }) {
  const { control } = useFormContext<WorkValues>();
  const cover = useWatch({ control, name: 'cover' });
  const labels = fieldLabels[format];
  const bodyField = (
    <TextField
      control={control}
      name="body"
      label={labels.body}
      rows={format === 'recipe' ? 4 : 16}
      hint="Markdown: ## Heading, **bold**, - list, [link](https://…). No HTML or pictures."
    />
  );

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="title"
          label={labels.title}
          characterLimit={WORK_LIMITS.titleLength}
        />
        {format === 'article' && (
          <SelectField control={control} name="section" label="Section" options={SECTION_OPTIONS} />
        )}
        {format === 'myth' && (
          <SelectField control={control} name="verdict" label="Verdict" options={VERDICT_OPTIONS} />
        )}
        {format === 'video' && (
          <>
            <TextField
              control={control}
              name="episodeNumber"
              label="Episode number"
              inputMode="numeric"
              findError={findEpisodeNumberError}
            />
            <MediaField control={control} name="video" label="Video" type="video" />
          </>
        )}
        <TextField
          control={control}
          name="summary"
          label={labels.summary}
          rows={3}
          characterLimit={WORK_LIMITS.summaryLength}
        />
        <MediaField control={control} name="cover" label="Cover" type="image" />
        {cover && (
          <TextField
            control={control}
            name="coverAltText"
            label="What the picture shows"
            hint="Read out to members who can’t see it."
          />
        )}
        {format !== 'recipe' && bodyField}
      </Card>
      {format === 'recipe' && (
        <>
          <RecipeFields />
          <Card>{bodyField}</Card>
        </>
      )}
      <Card title="Sources">
        <ListField
          control={control}
          name="sources"
          noun="source"
          emptyRow={EMPTY_SOURCE}
          maxCount={WORK_LIMITS.sourceCount}
        >
          {(index) => (
            <FieldRow>
              <TextField control={control} name={`sources.${index}.title`} label={`Source ${index + 1}`} />
              <TextField
                control={control}
                name={`sources.${index}.url`}
                label={`Link ${index + 1}`}
                type="url"
                placeholder="https://"
              />
            </FieldRow>
          )}
        </ListField>
      </Card>
    </>
  );
}
