import type { CaseDetail, ModerationNotice } from '@/dtos';

import { buildUserSummary } from './fixtures';

const createdAt = '2026-06-15T10:00:00Z';

/** Builds the notice of a removed post, which can be appealed. */
export function buildModerationNotice(): ModerationNotice {
  return {
    id: 'notice-1',
    kind: 'removal',
    targetKind: 'post',
    reason: 'Selling is against the rules.',
    excerpt: 'For sale',
    reversed: false,
    canAppeal: true,
    createdAt,
  };
}

/** Builds an open case about a post. */
export function buildCaseDetail(): CaseDetail {
  return {
    case: {
      id: 'case-1',
      target: { kind: 'post', id: 'post-1' },
      author: buildUserSummary(),
      status: 'open',
      excerpt: 'For sale',
      reasons: ['illegal_sale'],
      matchedTerms: [],
      reportCount: 1,
      urgent: true,
      autoHidden: false,
      createdAt,
    },
    contentStatus: 'visible',
    copies: [{ id: 'copy-1', text: 'For sale', media: [], createdAt }],
    reports: [],
    availableActions: ['dismiss', 'remove'],
    decisionReason: '',
  };
}
