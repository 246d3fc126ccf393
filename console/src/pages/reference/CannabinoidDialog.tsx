import { useQuery } from '@tanstack/react-query';
import { useWatch, type Control } from 'react-hook-form';

import type { Cannabinoid, CannabinoidConversion, CannabinoidInput } from '@/dtos';
import { CheckboxField, SelectField } from '@console/components/form/ChoiceFields';
import { FieldRow } from '@console/components/form/Form';
import { FormDialog } from '@console/components/form/FormDialog';
import { RecordSelectField } from '@console/components/form/RecordSelectField';
import { TextField } from '@console/components/form/TextField';
import { api } from '@console/services/api';
import { createOptions } from '@console/utils/options';

const CONVERSION_OPTIONS = createOptions<CannabinoidConversion>(['enzyme', 'heat', 'air', 'light']);

function OriginFields({ id, control }: { id: string; control: Control<CannabinoidInput> }) {
  const { data } = useQuery({ queryKey: ['cannabinoid-parents'], queryFn: () => api.get('/cannabinoids') });
  const parentOptions =
    data?.items.filter((item) => item.id !== id).map((item) => ({ value: item.id, label: item.name })) ?? [];
  const parentId = useWatch({ control, name: 'parentId' });
  return (
    <FieldRow>
      <SelectField
        control={control}
        name="parentId"
        label="Forms from"
        options={parentOptions}
        emptyLabel="Nothing: it starts the tree"
      />
      {parentId && (
        <SelectField control={control} name="conversion" label="Through" options={CONVERSION_OPTIONS} />
      )}
    </FieldRow>
  );
}

/** Creates a cannabinoid under `id`, or replaces `cannabinoid`. */
export function CannabinoidDialog({ id, cannabinoid }: { id: string; cannabinoid?: Cannabinoid }) {
  const {
    name = '',
    fullName = '',
    parentId = '',
    conversion,
    intoxicating = false,
    notes = '',
  } = cannabinoid ?? {};

  function saveCannabinoid(values: CannabinoidInput) {
    const body = {
      ...values,
      parentId: values.parentId || undefined,
      conversion: values.parentId ? values.conversion : undefined,
      relatedArticleId: values.relatedArticleId || undefined,
    };
    return api.put('/staff/cannabinoids/{id}', { path: { id }, body });
  }

  return (
    <FormDialog<CannabinoidInput>
      isWide
      title={cannabinoid ? `Edit ${name}` : 'New cannabinoid'}
      successMessage="Cannabinoid saved"
      defaultValues={{
        name,
        fullName,
        parentId,
        conversion,
        intoxicating,
        notes,
        relatedArticleId: cannabinoid?.relatedArticle?.id ?? '',
        reason: '',
      }}
      onSubmit={saveCannabinoid}
    >
      {({ control }) => (
        <>
          <FieldRow>
            <TextField required control={control} name="name" label="Short name" />
            <TextField required control={control} name="fullName" label="Full name" />
          </FieldRow>
          <OriginFields id={id} control={control} />
          <CheckboxField control={control} name="intoxicating" label="Intoxicating" />
          <TextField required control={control} name="notes" label="Notes" rows={4} />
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
