import type { ModerationNotice, ReportTargetKind, Role, StaffMemberDetail } from '@/dtos';
import { pluralise } from '@/utils/format';

const roleTitles: Record<Role, string> = {
  member: 'You’re a regular member again',
  author: 'You’re now an author',
  brand: 'This is now a brand account',
  moderator: 'You’re now a moderator',
};

/** Returns what members call a target of `kind`. */
export function getTargetNoun(kind: ReportTargetKind): string {
  return kind === 'user' ? 'profile' : kind;
}

/** Returns the headline of a notice, addressed to its member. */
export function getNoticeTitle({ kind, targetKind, role = 'member' }: ModerationNotice): string {
  const noun = targetKind ? getTargetNoun(targetKind) : 'account';
  return {
    removal: `We removed your ${noun}`,
    warning: `A warning about your ${noun}`,
    restoration: `Your ${noun} is back`,
    suspension: 'We suspended your account',
    suspension_lifted: 'Your suspension has ended',
    role_change: roleTitles[role],
    birth_date_correction: 'We corrected your date of birth',
    spot_edit: 'We changed your spot',
    spot_deletion: 'We deleted your spot',
    promotion_start: 'Your product is now promoted',
    promotion_end: 'We ended your product’s promotion',
  }[kind];
}

/** Summarises the decisions that stand against a member, for moderators. */
export function describeHistory({ removalCount, warningCount, suspensionCount }: StaffMemberDetail): string {
  const counts = { removal: removalCount, warning: warningCount, suspension: suspensionCount };
  const parts = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? pluralise(count, noun) : []));
  return parts.join(' · ') || 'Nothing on record';
}
