import { AROMAS } from '@/constants/aromas';
import type { Terpene } from '@/dtos';
import { SelectField } from '@console/components/form/ChoiceFields';
import { FieldRow } from '@console/components/form/Form';
import { FormDialog } from '@console/components/form/FormDialog';
import { MediaField } from '@console/components/form/MediaField';
import { RecordSelectField } from '@console/components/form/RecordSelectField';
import { TextField } from '@console/components/form/TextField';
import { api } from '@console/services/api';
import { createOptions } from '@console/utils/options';

const MAX_LIST_LENGTH = 8;

function splitList(text: string): string[] {
  return text
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

function findListError(text: string, minLength: number): string | undefined {
  const { length } = splitList(text);
  if (length < minLength) return 'Name at least one.';
  return length > MAX_LIST_LENGTH ? `Name at most ${MAX_LIST_LENGTH}.` : undefined;
}

/** Creates a terpene under `id`, or replaces `terpene`. */
export function TerpeneDialog({ id, terpene }: { id: string; terpene?: Terpene }) {
  const {
    name = '',
    aromaSegment = AROMAS[0],
    aromas = [],
    alsoFoundIn = [],
    notes = '',
    picture = null,
  } = terpene ?? {};
  const defaultValues = {
    name,
    aromaSegment,
    aromas: aromas.join(', '),
    alsoFoundIn: alsoFoundIn.join(', '),
    notes,
    picture,
    relatedArticleId: terpene?.relatedArticle?.id ?? '',
    reason: '',
  };

  function saveTerpene(values: typeof defaultValues) {
    const body = {
      ...values,
      aromas: splitList(values.aromas),
      alsoFoundIn: splitList(values.alsoFoundIn),
      picture: values.picture ? { key: values.picture.key, altText: values.picture.altText } : undefined,
      relatedArticleId: values.relatedArticleId || undefined,
    };
    return api.put('/staff/terpenes/{id}', { path: { id }, body });
  }

  return (
    <FormDialog
      isWide
      title={terpene ? `Edit ${name}` : 'New terpene'}
      successMessage="Terpene saved"
      defaultValues={defaultValues}
      mapFieldName={(serverName) => serverName.split('.')[0]}
      onSubmit={saveTerpene}
    >
      {({ control }) => (
        <>
          <FieldRow>
            <TextField required control={control} name="name" label="Name" />
            <SelectField
              control={control}
              name="aromaSegment"
              label="Family"
              options={createOptions(AROMAS)}
            />
          </FieldRow>
          <FieldRow>
            <TextField
              required
              control={control}
              name="aromas"
              label="Aromas"
              hint="Separate them with commas."
              findError={(text) => findListError(text, 1)}
            />
            <TextField
              control={control}
              name="alsoFoundIn"
              label="Also found in (optional)"
              findError={(text) => findListError(text, 0)}
            />
          </FieldRow>
          <TextField required control={control} name="notes" label="Notes" rows={3} />
          <MediaField control={control} name="picture" label="Picture" type="image" />
          <RecordSelectField
            control={control}
            name="relatedArticleId"
            label="Related article"
            source="articles"
            emptyLabel="None"
          />
        </>
      )}
    </FormDialog>
  );
}
