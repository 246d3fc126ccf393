import { ApiError } from '@/services/api-error';
import { setFormErrors } from '@/services/form-errors';

function collectFormErrors(error: unknown) {
  const messages: Record<string, string | undefined> = {};
  setFormErrors<{ email: string }>((name, { message }) => (messages[name] = message), error, ['email']);
  return messages;
}

function buildRefusal(fields: Record<string, string>) {
  return new ApiError(422, { code: 'invalid', message: 'Check the form.', fields });
}

it('puts a refusal beside its field', () => {
  expect(collectFormErrors(buildRefusal({ email: 'Taken.' }))).toEqual({ email: 'Taken.' });
});

it('shows the refusal of a field that the form lacks as the root error', () => {
  expect(collectFormErrors(buildRefusal({ nonce: 'Expired.' }))).toEqual({ root: 'Expired.' });
});

it('hides the text of an unexpected error', () => {
  expect(collectFormErrors(new TypeError('x is undefined'))).toEqual({
    root: 'Something went wrong. Please try again.',
  });
});
