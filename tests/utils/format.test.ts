import { formatCount, formatRelativeTime, pluralise } from '@/utils/format';

it.each([
  [0, '0'],
  [9_999, '9,999'],
  [10_000, '10K'],
  [999_999, '999.9K'],
  [1_250_000, '1.2M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it.each([
  [0, '0 posts'],
  [1, '1 post'],
  [1204, '1,204 posts'],
])('pluralises %d as "%s"', (count, expected) => {
  expect(pluralise(count, 'post')).toBe(expected);
});

it('uses an irregular plural when one is given', () => {
  expect(pluralise(2, 'buddy', 'buddies')).toBe('2 buddies');
});

it.each([
  ['2027-01-20T12:05:00', 'Just now'],
  ['2027-01-20T11:59:01', 'Just now'],
  ['2027-01-20T11:00:01', '59 min'],
  ['2027-01-19T12:00:01', '23 h'],
  ['2027-01-13T12:00:01', '6 d'],
  ['2027-01-13T12:00:00', '13 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('formats %s as "%s" at noon on 20 January 2027', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-20T12:00:00'))).toBe(expected);
});
