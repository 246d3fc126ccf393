import { randomUUID } from 'node:crypto';

import type { ReportInput, WorkContent } from '@/dtos';

import { createMember, createPost, createUniqueName, type Member } from './members';

/** Creates a post that one member has reported, and returns its case. */
export async function createCase(
  moderator: Member,
  caption = createUniqueName('Post'),
  report: Partial<ReportInput> = {},
) {
  const [author, reporter] = await Promise.all([createMember(), createMember()]);
  const post = await createPost(author, { caption });
  await reporter.api.post('/reports', {
    body: { target: { kind: 'post', id: post.id }, reason: 'spam', ...report },
  });
  const { items } = await moderator.api.get('/staff/cases', { query: { authorId: author.id } });
  return { id: items[0].id, author, post };
}

/** Removes the content of the case with `id`. */
export function removeContent(moderator: Member, id: string) {
  return moderator.api.post('/staff/cases/{id}/actions', {
    path: { id },
    body: { action: 'remove', reason: 'Offers to sell or swap aren’t allowed.' },
  });
}

/** Creates a removed post whose author has appealed. */
export async function createAppeal(moderator: Member) {
  const removedCase = await createCase(moderator, 'Too many cuttings this year. Who wants some?');
  await removeContent(moderator, removedCase.id);
  const { api } = removedCase.author;
  const [{ id }] = (await api.get('/me/moderation-notices')).items;
  await api.put('/me/moderation-notices/{id}/appeal', {
    path: { id },
    body: { text: 'These are lavender cuttings, as the photo shows.' },
  });
  return removedCase;
}

/** Creates an author's article that waits for review. */
export async function createSubmission() {
  const author = await createMember({ role: 'author' });
  const content: WorkContent = {
    title: createUniqueName('Balcony'),
    summary: 'Three pots are enough.',
    body: '## First steps\n\nStart with **lavender**.',
    section: 'basics',
  };
  const { id } = await author.api.post('/writing', {
    body: { clientId: randomUUID(), kind: 'article', content },
  });
  await author.api.put('/writing/{id}/submission', { path: { id } });
  return { id, author, title: content.title };
}

/** Creates an unpublished article by the editors. */
export function createStaffDraft(moderator: Member, body = 'Start with lavender.') {
  const content: WorkContent = {
    title: createUniqueName('Draft'),
    summary: 'A summary.',
    body,
    section: 'basics',
  };
  return moderator.api.post('/staff/works', {
    body: { clientId: randomUUID(), kind: 'article', content, reason: 'New article.' },
  });
}

/** Gives each queue an entry, and returns the path of every page of the console by its name. */
export async function createPagePaths(moderator: Member): Promise<Record<string, string>> {
  const [openCase, appeal, submission] = await Promise.all([
    createCase(moderator, 'Fresh harvest, message me for prices.', {
      reason: 'illegal_sale',
      note: 'They sent me a price list too.',
    }),
    createAppeal(moderator),
    createSubmission(),
  ]);
  const [recipe] = (await moderator.api.get('/recipes')).items;
  const listPaths = [
    'reports',
    'appeals',
    'members',
    'terms',
    'spots',
    'products',
    'review',
    'library',
    'terpenes',
    'cannabinoids',
    'questions',
    'schedule',
    'alerts',
    'audit',
  ];
  return {
    overview: '',
    ...Object.fromEntries(listPaths.map((path) => [path, path])),
    case: `reports/${openCase.id}`,
    member: `members/${appeal.author.id}`,
    submission: `review/${submission.id}`,
    'recipe-editor': `library/${recipe.id}/edit`,
    'episode-editor': 'library/new/video',
    'spot-import': 'spots/import',
    'not-found': 'unknown',
  };
}
