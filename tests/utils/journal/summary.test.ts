import fc from 'fast-check';

import type { Entry } from '@/utils/journal/entry';
import {
  formatDate,
  formatPeriod,
  getCalendarDate,
  getPeriod,
  isInPeriod,
  listDates,
  shiftDate,
  type Period,
} from '@/utils/journal/period';
import { summariseEntries } from '@/utils/journal/summary';
import { buildJournalEntry, PROPERTY_TEST_SEED } from '@tests/support/journal';

fc.configureGlobal({ seed: PROPERTY_TEST_SEED });

const dateArbitrary = fc.nat(3_000).map((dayCount) => shiftDate('2023-12-01', dayCount));
const entriesArbitrary = fc.array(
  fc
    .record({ mood: fc.integer({ min: 1, max: 5 }), tags: fc.subarray([...'abcdefgh']) })
    .map(buildJournalEntry),
  { minLength: 1, maxLength: 40 },
);

function summarisePeriod(entries: Entry[], period: Period) {
  return summariseEntries(entries.filter((entry) => isInPeriod(entry.date, period)));
}

it('counts a week that spans New Year from Monday to Sunday', () => {
  const moods = { '2026-12-27': 1, '2026-12-28': 2, '2027-01-03': 5, '2027-01-04': 1 };
  const entries = Object.entries(moods).map(([date, mood]) => buildJournalEntry({ date, mood }));

  expect(summarisePeriod(entries, getPeriod('week', '2027-01-01'))).toMatchObject({
    entryCount: 2,
    meanMood: 3.5,
  });
});

it('dates an entry just after local midnight on the new day', () => {
  expect(getCalendarDate(new Date(2027, 5, 1, 0, 30))).toBe('2027-06-01');
});

it('gives an empty period no mean', () => {
  expect(summariseEntries([])).toEqual({ entryCount: 0, meanMood: undefined, topTags: [] });
});

it('lists five top tags, with ties in alphabetical order', () => {
  const entries = [['zen', 'tea', 'übel', 'calm', 'walk', 'art'], ['zen']].map((tags) =>
    buildJournalEntry({ tags }),
  );

  expect(summariseEntries(entries).topTags.map(({ tag }) => tag)).toEqual([
    'zen',
    'art',
    'calm',
    'tea',
    'übel',
  ]);
});

it.each([
  ['2027-01-06', '4 – 10 January'],
  ['2027-01-01', '28 Dec – 3 Jan'],
  ['2026-12-22', '21 – 27 December 2026'],
])('titles the week of %s "%s"', (date, expected) => {
  expect(formatPeriod(getPeriod('week', date), '2027-01-09')).toBe(expected);
});

it('puts any date in a week of seven days that starts on a Monday', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const dates = listDates(getPeriod('week', date));
      expect(dates).toContain(date);
      expect(dates.map((day) => formatDate(day, 'i')).join('')).toBe('1234567');
    }),
  );
});

it('leaves no gap or overlap between any period and the next', () => {
  fc.assert(
    fc.property(fc.constantFrom('week', 'month'), dateArbitrary, (kind, date) => {
      const nextDate = shiftDate(getPeriod(kind, date).lastDate, 1);
      expect(getPeriod(kind, nextDate).firstDate).toBe(nextDate);
    }),
  );
});

it('rounds any mean mood to the nearest tenth', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const exactMean = entries.reduce((sum, { mood }) => sum + mood / entries.length, 0);
      const { meanMood } = summariseEntries(entries);
      expect(String(meanMood)).toMatch(/^\d(\.\d)?$/);
      expect(Math.abs(Number(meanMood) - exactMean)).toBeLessThan(0.0501);
    }),
  );
});

it('summarises any entries the same in either order', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      expect(summariseEntries([...entries].reverse())).toEqual(summariseEntries(entries));
    }),
  );
});
