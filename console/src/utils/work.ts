import { BookOpen, Clapperboard, CookingPot, SearchCheck } from 'lucide-react';

import { SECTION_LABELS } from '@/constants/knowledge';
import type { Work } from '@/dtos';

/** The four editors, with the kind and the initial section of what each creates. */
export const WORK_FORMATS = {
  article: { label: 'Article', icon: BookOpen, kind: 'article', section: undefined },
  myth: { label: 'Myth check', icon: SearchCheck, kind: 'article', section: 'myth' },
  video: { label: 'Video episode', icon: Clapperboard, kind: 'article', section: 'video' },
  recipe: { label: 'Recipe', icon: CookingPot, kind: 'recipe', section: undefined },
} as const;

export type WorkFormat = keyof typeof WORK_FORMATS;

/** Returns the editor that `work` belongs in. */
export function getWorkFormat({ kind, content: { section } }: Work): WorkFormat {
  return section === 'myth' || section === 'video' ? section : kind;
}

/** Returns the title of `work`, which a draft may lack. */
export function getWorkTitle({ content }: Pick<Work, 'content'>): string {
  return content.title.trim() || 'Untitled';
}

/** Returns the section of an article, or else the kind of `work`. */
export function getWorkCategory({ kind, content }: Pick<Work, 'kind' | 'content'>): string {
  return content.section ? SECTION_LABELS[content.section] : WORK_FORMATS[kind].label;
}
