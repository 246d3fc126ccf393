import { buildExportFile } from '@/utils/journal/export';
import { buildEntryContent, buildJournalEntry } from '@tests/support/journal';

const TODAY = '2027-01-09';

it('quotes commas, quotation marks and line breaks in CSV', () => {
  const entry = buildJournalEntry({
    note: 'Said "hi",\nleft',
    tags: ['a', 'b'],
    amount: { value: 0.5, unit: 'g' },
  });

  expect(buildExportFile([entry], 'csv', TODAY).content.split('\r\n')).toEqual([
    '\uFEFF"date","mood","note","tags","product","method","amount","unit","aromas"',
    '"2025-01-07","4","Said ""hi"",\nleft","a, b","","","0.5","g",""',
    '',
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1'])(
  'exports the note %j as text, not as a formula',
  (note) => {
    expect(buildExportFile([buildJournalEntry({ note })], 'csv', TODAY).content).toContain(`,"'${note}",`);
  },
);

it('exports JSON unchanged, with a format version', () => {
  const entry = { ...buildEntryContent({ note: '=1+1 🌿' }), id: 'entry-1' };

  expect(JSON.parse(buildExportFile([entry], 'json', TODAY).content)).toEqual({
    formatVersion: 1,
    entries: [entry],
  });
});
