import { z } from 'zod';

import { AROMAS } from '@/constants/aromas';
import {
  MAX_NOTE_LENGTH,
  MAX_PRODUCT_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  METHODS,
  UNITS,
} from '@/constants/journal';
import { createTextSchema } from '@/utils/text-schema';

import { formatCount } from '../format';
import { countCharacters } from '../text';
import type { EditBase, EntryContent } from './entry';
import { addTags } from './tags';

/** The value of the mood field before one is chosen. */
const NO_MOOD = 0;
const MAX_AMOUNT = 9_999;
const AMOUNT_PATTERN = /^\d*[.,]?\d{0,3}$/;

function parseAmount(text: string): number {
  return AMOUNT_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Validates the editor's fields and converts them to an entry's content. Text left in `tagInput` counts as a tag. */
export const entryFormSchema = z
  .object({
    date: z.iso.date(),
    mood: z.number().gt(NO_MOOD, 'Choose how you felt.'),
    note: createTextSchema(MAX_NOTE_LENGTH),
    tags: z.array(z.string()),
    tagInput: z.string(),
    product: createTextSchema(MAX_PRODUCT_LENGTH),
    method: z.enum(METHODS).nullable(),
    amount: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parseAmount(text) > 0,
        'Enter a number above 0, with up to three decimals.',
      )
      .refine((text) => !(parseAmount(text) > MAX_AMOUNT), `Use ${formatCount(MAX_AMOUNT)} or less.`),
    unit: z.enum(UNITS),
    aromas: z.array(z.enum(AROMAS)),
  })
  .refine(({ tags, tagInput }) => addTags(tags, tagInput).length <= MAX_TAG_COUNT, {
    path: ['tagInput'],
    error: `Choose at most ${MAX_TAG_COUNT} tags.`,
  })
  .refine(
    ({ tags, tagInput }) => addTags(tags, tagInput).every((tag) => countCharacters(tag) <= MAX_TAG_LENGTH),
    {
      path: ['tagInput'],
      error: `Keep each tag to ${MAX_TAG_LENGTH} characters.`,
    },
  )
  .transform(({ tags, tagInput, method, amount, unit, ...fields }) => ({
    ...fields,
    tags: addTags(tags, tagInput),
    method: method ?? undefined,
    amount: amount === '' ? undefined : { value: parseAmount(amount), unit },
  }));

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormOutput = z.output<typeof entryFormSchema>;

/** The state of an open editor. Its `base` is fixed when it opens, so that a change that arrives meanwhile is a conflict. */
export interface EntryDraft {
  entryId: string;
  createdAt: string;
  base: EditBase;
  values: EntryFormValues;
}

/** Returns the editor's fields for `content`; those that it lacks start empty. */
export function buildFormValues(content: Partial<EntryContent> & { date: string }): EntryFormValues {
  const {
    date,
    mood = NO_MOOD,
    note = '',
    tags = [],
    product = '',
    method = null,
    amount,
    aromas = [],
  } = content;
  return {
    date,
    mood,
    note,
    tags,
    tagInput: '',
    product,
    method,
    amount: String(amount?.value ?? ''),
    unit: amount?.unit ?? 'g',
    aromas,
  };
}
