import { birthDateSchema, EMPTY_DATE_PARTS, isDatePartComplete } from '@/utils/auth/birth-date';

describe('birthDateSchema', () => {
  it('pads a single-digit day and month', () => {
    expect(birthDateSchema.parse({ day: '7', month: '3', year: '1994' })).toBe('1994-03-07');
  });

  it('accepts 29 February of a leap year', () => {
    expect(birthDateSchema.parse({ day: '29', month: '02', year: '2008' })).toBe('2008-02-29');
  });

  it.each([
    ['an untouched field', EMPTY_DATE_PARTS, 'Enter the day, month and year you were born.'],
    ['a two-digit year', { day: '7', month: '3', year: '94' }, 'Enter the year with four digits.'],
    ['29 February of a common year', { day: '29', month: '2', year: '1999' }, 'That date doesn’t exist.'],
    ['a thirteenth month', { day: '1', month: '13', year: '1999' }, 'That date doesn’t exist.'],
    ['a year before 1900', { day: '1', month: '1', year: '1899' }, 'Check the year.'],
    ['a future date', { day: '1', month: '1', year: '2999' }, 'That date is in the future.'],
  ])('refuses %s', (_description, parts, expectedMessage) => {
    expect(birthDateSchema.safeParse(parts).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});

describe('isDatePartComplete', () => {
  it.each([
    ['', 31, false],
    ['3', 31, false],
    ['4', 31, true],
    ['03', 31, true],
    ['1', 12, false],
    ['2', 12, true],
  ])('judges "%s" with maximum %i as %s', (digits, maxValue, expected) => {
    expect(isDatePartComplete(digits, maxValue)).toBe(expected);
  });
});
