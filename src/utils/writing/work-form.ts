import { WORK_LIMITS } from '@/constants/writing';
import type {
  ArticleSection,
  Citation,
  Ingredient,
  Media,
  MythVerdict,
  Work,
  WorkContent,
  WorkKind,
} from '@/dtos';
import { formatCount } from '@/utils/format';

const SECONDS_PER_MINUTE = 60;

/** What the editor holds. Numbers stay as typed, so that invalid input is not lost. */
export interface WorkForm {
  title: string;
  summary: string;
  body: string;
  cover?: Media;
  sources: Citation[];
  section?: ArticleSection;
  verdict?: MythVerdict;
  totalMinutes: string;
  servings: string;
  ingredients: Ingredient[];
  steps: { text: string; timerMinutes: string }[];
}

/** Messages by the server's field name, such as `content.steps.0.text`. */
export type WorkFieldErrors = Partial<Record<string, string>>;

export const EMPTY_SOURCE = { title: '', url: '' };
export const EMPTY_INGREDIENT = { amount: '', name: '' };
export const EMPTY_STEP = { text: '', timerMinutes: '' };

/** Returns the form of a new work. */
export function createEmptyWorkForm(kind: WorkKind): WorkForm {
  const isRecipe = kind === 'recipe';
  return {
    title: '',
    summary: '',
    body: '',
    sources: [],
    totalMinutes: '',
    servings: '',
    ingredients: isRecipe ? [EMPTY_INGREDIENT] : [],
    steps: isRecipe ? [EMPTY_STEP] : [],
  };
}

// Two decimals are precise enough to convert back to the same whole seconds.
function formatTimerMinutes(timerSeconds: number | undefined): string {
  return timerSeconds === undefined ? '' : String(Number((timerSeconds / SECONDS_PER_MINUTE).toFixed(2)));
}

/** Returns the form of a stored work. */
export function createWorkForm({ content, cover }: Work): WorkForm {
  const { title, summary, body, section, verdict, sources = [], ingredients = [], steps = [] } = content;
  return {
    title,
    summary,
    body,
    cover,
    sources,
    section,
    verdict,
    totalMinutes: String(content.totalMinutes ?? ''),
    servings: String(content.servings ?? ''),
    ingredients,
    steps: steps.map(({ text, timerSeconds }) => ({ text, timerMinutes: formatTimerMinutes(timerSeconds) })),
  };
}

function parseDecimal(text: string): number {
  return /^\d*[.,]?\d+$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function filterInteger(value: number, maximum: number): number | undefined {
  return Number.isInteger(value) && value >= 1 && value <= maximum ? value : undefined;
}

/** Converts `form` for the server, leaving out numbers that are empty or invalid. */
export function createWorkContent({ cover, totalMinutes, servings, steps, ...fields }: WorkForm) {
  return {
    ...fields,
    cover: cover && { key: cover.key, altText: cover.altText },
    totalMinutes: filterInteger(parseDecimal(totalMinutes), WORK_LIMITS.totalMinutes),
    servings: filterInteger(parseDecimal(servings), WORK_LIMITS.servings),
    steps: steps.map(({ text, timerMinutes }) => ({
      text,
      timerSeconds: filterInteger(
        Math.round(parseDecimal(timerMinutes) * SECONDS_PER_MINUTE),
        WORK_LIMITS.timerSeconds,
      ),
    })),
  } satisfies WorkContent;
}

/** Returns a message for each typed number that `createWorkContent` leaves out. */
export function findNumberErrors(form: WorkForm): Record<string, string> {
  const content = createWorkContent(form);
  const errors: Record<string, string> = {};

  function checkNumber(field: string, text: string, value: number | undefined, maximum: number) {
    if (text.trim() !== '' && value === undefined)
      errors[field] = `Use a whole number from 1 to ${formatCount(maximum)}.`;
  }

  checkNumber('content.totalMinutes', form.totalMinutes, content.totalMinutes, WORK_LIMITS.totalMinutes);
  checkNumber('content.servings', form.servings, content.servings, WORK_LIMITS.servings);
  for (const [index, { timerMinutes }] of form.steps.entries()) {
    const maximum = WORK_LIMITS.timerSeconds / SECONDS_PER_MINUTE;
    checkNumber(
      `content.steps.${index}.timerSeconds`,
      timerMinutes,
      content.steps[index].timerSeconds,
      maximum,
    );
  }
  return errors;
}

/** Returns the key of `WorkForm` that a server field name, such as `content.steps.0.text`, belongs to. */
export function getFormKey(fieldName: string): string {
  return fieldName.replace(/^content\./, '').split('.')[0];
}
