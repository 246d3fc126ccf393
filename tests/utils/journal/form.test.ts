import { buildFormValues, entryFormSchema, type EntryFormValues } from '@/utils/journal/form';
import { buildEntryContent } from '@tests/support/journal';

function parseForm(values: Partial<EntryFormValues>) {
  return entryFormSchema.safeParse({ ...buildFormValues(buildEntryContent()), ...values });
}

it.each(['0,25', ' 0.25 ', ',25'])('reads the amount %j as 0.25', (amount) => {
  expect(parseForm({ amount }).data?.amount).toEqual({ value: 0.25, unit: 'g' });
});

it('normalises the text left in the tag field into tags', () => {
  expect(parseForm({ tags: ['calm'], tagInput: '#Calm,  With   Friends ,' }).data?.tags).toEqual([
    'calm',
    'with friends',
  ]);
});

it.each([
  ['amount', { amount: '0' }],
  ['amount', { amount: '1e3' }],
  ['amount', { amount: '10000' }],
  ['note', { note: 'a'.repeat(5_001) }],
  ['tagInput', { tagInput: 'a'.repeat(31) }],
  ['tagInput', { tags: [...'abcdefghijk'] }],
])('refuses invalid input beside the field %s (case %#)', (field, values) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [field] }]);
});
