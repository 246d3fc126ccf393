import { toggleMarkdownFormat } from '@/utils/writing/markdown-format';

const BOLD = { before: '**', after: '**', placeholder: 'bold text' };

it('keeps selected spaces outside the markers', () => {
  expect(toggleMarkdownFormat({ text: 'a big pot', selection: { start: 1, end: 6 } }, BOLD).text).toBe(
    'a **big** pot',
  );
});

it('removes the markers when applied twice', () => {
  const edit = { text: 'a big pot', selection: { start: 2, end: 5 } };

  expect(toggleMarkdownFormat(toggleMarkdownFormat(edit, BOLD), BOLD)).toEqual(edit);
});

it('prefixes every line that the selection touches', () => {
  const edit = { text: 'one\ntwo\nthree', selection: { start: 5, end: 9 } };

  expect(toggleMarkdownFormat(edit, { linePrefix: '- ' }).text).toBe('one\n- two\n- three');
});
