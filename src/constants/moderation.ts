import type { CaseAction, ReportReason } from '@/dtos';

/** The limit of a report's note. */
export const MAX_REPORT_NOTE_CHARACTERS = 500;

/** The limit of an appeal and of a moderator's reason. */
export const MAX_STATEMENT_CHARACTERS = 1000;

interface OptionLabel {
  title: string;
  subtitle: string;
  destructive?: boolean;
}

/** How each report reason reads, in the app and in the console. */
export const REPORT_REASON_LABELS: Record<ReportReason, OptionLabel> = {
  spam: { title: 'Spam', subtitle: 'Ads, scams or repeats' },
  harassment: { title: 'Harassment', subtitle: 'Insults, threats or hate' },
  illegal_sale: { title: 'Illegal sale', subtitle: 'Selling, buying or swapping' },
  minor: { title: 'Involves a minor', subtitle: 'Someone may be under 18' },
  other: { title: 'Something else', subtitle: 'It breaks another rule' },
};

/** How each action on a case is offered. */
export const CASE_ACTION_LABELS: Record<CaseAction, OptionLabel> = {
  dismiss: { title: 'Dismiss', subtitle: 'No rule was broken' },
  warn: { title: 'Warn', subtitle: 'It stays, with a warning' },
  remove: { title: 'Remove', subtitle: 'Nobody sees it any more', destructive: true },
  suspend: { title: 'Suspend', subtitle: 'Remove it and lock the account', destructive: true },
  restore: { title: 'Restore', subtitle: 'Take the removal back' },
};

/** How each action reads once it is taken. */
export const CASE_OUTCOME_LABELS: Record<CaseAction, string> = {
  dismiss: 'Dismissed',
  warn: 'Warned',
  remove: 'Removed',
  suspend: 'Suspended',
  restore: 'Restored',
};
