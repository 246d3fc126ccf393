import { expect, type Page } from '@playwright/test';

import type { CaseAction, Post } from '@/dtos';

import type { Member } from './members';

/** The reason that the helpers here give. */
export const DECISION_REASON = 'Offering cannabis for sale breaks the community rules.';

/** Reports `post` as `reporter`. */
export function reportPost(reporter: Member, post: Post) {
  return reporter.api.post('/reports', {
    body: { target: { kind: 'post', id: post.id }, reason: 'illegal_sale' },
  });
}

/** Reports `post` and decides its case, both as `moderator`. */
export async function decidePost(moderator: Member, post: Post, action: CaseAction): Promise<void> {
  await reportPost(moderator, post);
  const { items } = await moderator.api.get('/staff/cases', { query: { authorId: post.author.id } });
  await moderator.api.post('/staff/cases/{id}/actions', {
    path: { id: items[0].id },
    body: { action, reason: DECISION_REASON },
  });
}

/** Opens the appeal form of the notice on screen and fills it in. */
export async function writeAppeal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Appeal this decision' }).click();
  const field = page.getByRole('textbox', { name: 'Why should we look again?' });
  // Focusing the field while the sheet is still opening would make the browser scroll the sheet's frame.
  await expect(field).toBeInViewport({ ratio: 1 });
  await field.fill('I was only giving away the empty pots.');
}
