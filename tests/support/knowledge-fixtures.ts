import { randomUUID } from 'node:crypto';

import type { Article, Recipe, Work } from '@/dtos';

const TIMESTAMP = '2027-01-05T12:00:00Z';

function buildPublishedFields() {
  return {
    id: randomUUID(),
    summary: 'A short summary.',
    byline: 'Sepal editors',
    status: 'visible' as const,
    bookmarked: false,
    publishedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    sources: [],
  };
}

/** Builds a published article. */
export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    ...buildPublishedFields(),
    title: 'Terpenes',
    body: 'Start with your nose.',
    section: 'basics',
    readingMinutes: 4,
    ...overrides,
  };
}

/** Builds a published recipe whose first step has a three-minute timer. */
export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    ...buildPublishedFields(),
    title: 'Pesto',
    body: '',
    totalMinutes: 20,
    servings: 4,
    ingredients: [{ name: 'Basil', amount: '1 bunch' }],
    steps: [{ text: 'Toast the seeds.', timerSeconds: 180 }, { text: 'Blend.' }],
    ...overrides,
  };
}

/** Builds an author's draft article as the server returns it. */
export function buildWork(overrides: Partial<Work> = {}): Work {
  return {
    id: randomUUID(),
    kind: 'article',
    status: 'draft',
    version: 1,
    live: false,
    featured: false,
    moderationStatus: 'visible',
    byline: 'Mara Lind',
    content: { title: 'Hops', summary: '', body: '' },
    readingMinutes: 1,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
