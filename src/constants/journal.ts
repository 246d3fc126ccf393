import type { JournalMethod, JournalUnit } from '@/dtos';

export const MAX_NOTE_LENGTH = 5_000;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 10;
export const MAX_PRODUCT_LENGTH = 80;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_LABELS: Record<Mood, string> = { 1: 'Rough', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };

export const METHODS = [
  'vaporised',
  'smoked',
  'edible',
  'oil',
  'topical',
  'other',
] as const satisfies JournalMethod[];

export const UNITS = ['g', 'mg', 'ml', 'drops', 'puffs'] as const satisfies JournalUnit[];
