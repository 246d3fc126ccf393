import { foldText } from '@/utils/fold-text';

describe('foldText', () => {
  it('returns a short text unchanged', () => {
    expect(foldText('Week five #homegrow')).toBe('Week five #homegrow');
  });

  it('keeps the first three lines', () => {
    expect(foldText('a\nb\nc\nd')).toBe('a\nb\nc');
  });

  it('omits a hashtag that crosses the limit', () => {
    expect(foldText(`${'a'.repeat(115)} #homegrow`)).not.toContain('#');
  });

  it('does not split a joined emoji', () => {
    expect(foldText('🧑‍🍳'.repeat(200))).toBe('🧑‍🍳'.repeat(120));
  });
});
