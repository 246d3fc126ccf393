import { ApiError, isNotFoundError } from '@/services/api-error';

it.each([
  ['id', true],
  ['caption', false],
])('counts a refusal of the field %s as not found: %s', (fieldName, expected) => {
  const error = new ApiError(422, {
    code: 'invalid_input',
    message: 'Refused.',
    fields: { [fieldName]: 'Invalid.' },
  });

  expect(isNotFoundError(error)).toBe(expected);
});
