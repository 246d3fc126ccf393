import type { Entry } from './entry';

export type ExportFormat = 'csv' | 'json';

const EXPORT_FORMAT_VERSION = 1;
const CSV_HEADER = ['date', 'mood', 'note', 'tags', 'product', 'method', 'amount', 'unit', 'aromas'];
// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

/** Quotes a cell, and puts an apostrophe before text that a spreadsheet would evaluate. */
function formatCell(value: string | number = ''): string {
  const text = String(value);
  return `"${FORMULA_START.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

function formatCsv(entries: Entry[]): string {
  const rows = entries.map(({ date, mood, note, tags, product, method, amount, aromas }) => [
    date,
    mood,
    note,
    tags.join(', '),
    product,
    method,
    amount?.value,
    amount?.unit,
    aromas.join(', '),
  ]);
  return (
    BYTE_ORDER_MARK + [CSV_HEADER, ...rows].map((row) => `${row.map(formatCell).join(',')}\r\n`).join('')
  );
}

function formatJson(entries: Entry[]): string {
  const exportedEntries = entries.map((entry) => ({ ...entry, version: undefined }));
  return JSON.stringify({ formatVersion: EXPORT_FORMAT_VERSION, entries: exportedEntries }, null, 2);
}

/** Builds the file that holds `entries` in `format`. */
export function buildExportFile(entries: Entry[], format: ExportFormat, today: string) {
  const name = `journal-${today}.${format}`;
  return format === 'csv'
    ? { name, mimeType: 'text/csv', content: formatCsv(entries) }
    : { name, mimeType: 'application/json', content: formatJson(entries) };
}
