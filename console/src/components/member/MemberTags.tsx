import type { StaffMember } from '@/dtos';
import { Tag, TagRow } from '@console/components/ui/Tag';
import { formatIdentifier } from '@console/utils/format';

/** A member's role, and whatever is unusual about the account. */
export function MemberTags({ member }: { member: StaffMember }) {
  const { role } = member.user;
  return (
    <TagRow>
      <Tag label={formatIdentifier(role)} tone={role === 'member' ? 'muted' : 'primary'} />
      {member.suspendedAt && <Tag label="Suspended" tone="danger" />}
      {member.underAge && <Tag label="Under 18" tone="danger" />}
      {!member.emailVerified && <Tag label="Email not verified" />}
    </TagRow>
  );
}
