import type { Role, UserSummary } from '@/dtos';
import { SelectField } from '@console/components/form/ChoiceFields';
import { FormDialog } from '@console/components/form/FormDialog';
import { TextField } from '@console/components/form/TextField';
import { getMemberName } from '@console/components/member/MemberLink';
import { api } from '@console/services/api';
import { createOptions, listKeys } from '@console/utils/options';

const roleDescriptions: Record<Role, string> = {
  member: 'Member: no extra rights',
  author: 'Author: writes articles and recipes',
  brand: 'Brand: lists products and shops',
  moderator: 'Moderator: full access to this console',
};

/** Every role, for filters. */
export const ROLE_OPTIONS = createOptions(listKeys(roleDescriptions));

/** Grants or revokes a role. */
export function RoleDialog({ user }: { user: UserSummary }) {
  return (
    <FormDialog
      title={`Change the role of ${getMemberName(user)}`}
      description="An account has one role. Choose Member to revoke the current one."
      successMessage="Role changed"
      reasonReader="The member"
      defaultValues={{ role: user.role, reason: '' }}
      onSubmit={(body) => api.put('/staff/members/{id}/role', { path: { id: user.id }, body })}
    >
      {({ control }) => (
        <SelectField
          control={control}
          name="role"
          label="Role"
          options={createOptions(listKeys(roleDescriptions), (role) => roleDescriptions[role])}
        />
      )}
    </FormDialog>
  );
}

/** Replaces a member's date of birth. */
export function BirthDateDialog({ user }: { user: UserSummary }) {
  return (
    <FormDialog
      title={`Correct the date of birth of ${getMemberName(user)}`}
      description="The current date is private, even from staff."
      successMessage="Date of birth corrected"
      reasonReader="The member"
      defaultValues={{ birthDate: '', reason: '' }}
      onSubmit={(body) => api.put('/staff/members/{id}/birth-date', { path: { id: user.id }, body })}
    >
      {({ control }) => (
        <TextField
          required
          control={control}
          name="birthDate"
          type="date"
          label="Date of birth"
          hint="A date that makes them under 18 suspends the account."
        />
      )}
    </FormDialog>
  );
}
