import { parseInviteCode } from '@/utils/people/invite-code';
import { INVITE_CODE } from '@tests/support/people-fixtures';

it.each([
  ['a web link', `https://sepal.example/invite/${INVITE_CODE}?from=chat`],
  ['an app link', `sepal://invite/${INVITE_CODE}`],
  ['a whole message', `Join me on Sepal: https://sepal.example/invite/${INVITE_CODE}.`],
  ['a code in upper case with separators', ' 01234567-89ABCDEF 01234567-89ABCDEF\n'],
])('finds the code in %s', (_description, input) => {
  expect(parseInviteCode(input)).toBe(INVITE_CODE);
});

it.each([
  ['empty text', ''],
  ['a foreign link', `https://example.com/menu/${INVITE_CODE}`],
  ['a truncated link', `sepal://invite/${INVITE_CODE.slice(1)}`],
  ['an overlong code', `sepal://invite/${INVITE_CODE}0`],
])('finds no code in %s', (_description, input) => {
  expect(parseInviteCode(input)).toBeUndefined();
});
