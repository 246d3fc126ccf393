import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Comment, Post, PostInput } from '@/dtos';

import { createBuddies, createPost, type Member } from './members';

/** Creates two buddies and a post by `author`, which is then the only post in the buddies feed of `reader`. */
export async function createBuddyPost(input: Partial<PostInput> = {}) {
  const [author, reader] = await createBuddies();
  return { author, reader, post: await createPost(author, input) };
}

/** Comments on `post` as `member`. */
export function createComment(member: Member, post: Post, text: string): Promise<Comment> {
  return member.api.post('/posts/{id}/comments', {
    path: { id: post.id },
    body: { clientId: randomUUID(), text },
  });
}

/** Selects one of Home's feeds. */
export async function selectFeed(page: Page, label: 'For you' | 'Buddies' | 'Creators'): Promise<void> {
  await page.getByRole('tab', { name: label }).click();
}
