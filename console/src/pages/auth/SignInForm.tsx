import { FailureNotice } from '@console/components/form/FailureNotice';
import { Form } from '@console/components/form/Form';
import { TextField } from '@console/components/form/TextField';
import { Button } from '@console/components/ui/Button';
import { useStaffForm } from '@console/hooks/use-staff-form';
import { signIn } from '@console/services/auth.service';

/** Asks for a moderator's credentials. With `fixedEmail`, only that account can sign in. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }) {
  const { form, submitForm, failure, isSubmitting } = useStaffForm({
    defaultValues: { email: fixedEmail ?? '', password: '' },
  });
  return (
    <Form className="flex flex-col gap-4" onSubmit={() => submitForm(signIn)}>
      <TextField
        required
        control={form.control}
        name="email"
        label="Email"
        type="email"
        autoComplete="username"
        readOnly={fixedEmail !== undefined}
      />
      <TextField
        required
        control={form.control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
      />
      <FailureNotice failure={failure} />
      <Button type="submit" label="Sign in" isBusy={isSubmitting} />
    </Form>
  );
}
