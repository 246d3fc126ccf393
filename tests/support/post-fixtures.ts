import { randomUUID } from 'node:crypto';

import type { Comment, Post } from '@/dtos';

import { buildMedia, buildUserSummary } from './fixtures';

/** Builds another member's post with one photo. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    author: buildUserSummary(),
    media: [buildMedia()],
    caption: 'Week five',
    hashtags: [],
    audience: 'members',
    status: 'visible',
    likeCount: 0,
    commentCount: 0,
    liked: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** Builds another member's comment on `post`. */
export function buildComment(post: Post, overrides: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    postId: post.id,
    author: buildUserSummary({ handle: 'aylin', displayName: 'Aylin Demir' }),
    text: 'Looks healthy',
    status: 'visible',
    createdAt: '2027-01-01T13:00:00Z',
    ...overrides,
  };
}
