import fc from 'fast-check';

import { completeToken, findTokenAtCaret, segmentText } from '@/utils/text-segments';

const getLinks = (text: string) => segmentText(text).filter(({ kind }) => kind !== 'plain');
const joinSegments = (text: string) =>
  segmentText(text)
    .map((segment) => segment.text)
    .join('');

describe('segmentText', () => {
  it('links the whole of a hashtag with non-ASCII letters', () => {
    expect(getLinks('#Kräuterküche #麻')).toEqual([
      { kind: 'hashtag', text: '#Kräuterküche', tag: 'kräuterküche' },
      { kind: 'hashtag', text: '#麻', tag: '麻' },
    ]);
  });

  it('keeps an underscore in the hashtag and punctuation outside it', () => {
    expect(segmentText('(#safer_use), ok')).toEqual([
      { kind: 'plain', text: '(' },
      { kind: 'hashtag', text: '#safer_use', tag: 'safer_use' },
      { kind: 'plain', text: '), ok' },
    ]);
  });

  it('composes a decomposed umlaut in the tag', () => {
    expect(getLinks('#Ku\u0308che')).toMatchObject([{ tag: 'k\u00fcche' }]);
  });

  it('finds links that follow an emoji and an umlaut', () => {
    expect(getLinks('🌿 Grüße @user_b #Küche')).toMatchObject([{ text: '@user_b' }, { text: '#Küche' }]);
  });

  it('lower-cases the handle of a mention', () => {
    expect(getLinks('@Mira_Grows!')).toEqual([
      { kind: 'mention', text: '@Mira_Grows', handle: 'mira_grows' },
    ]);
  });

  it('measures a hashtag in code points', () => {
    expect(getLinks(`#${'𠀀'.repeat(100)}`)).toHaveLength(1);
  });

  it.each([
    ['a lone sigil', '# @'],
    ['a hashtag inside a word', 'ä#tag'],
    ['a hashtag of 101 code points', `#${'a'.repeat(101)}`],
    ['an email address', 'mira@example.com'],
    ['a handle of 2 characters', '@ab'],
    ['a handle of 21 characters', `@${'a'.repeat(21)}`],
    ['a handle followed by a non-ASCII letter', '@mira_ü'],
  ])('leaves %s as plain text', (_description, text) => {
    expect(segmentText(text)).toEqual([{ kind: 'plain', text }]);
  });

  it('returns segments that join to the input', () => {
    const unit = fc.constantFrom('#', '@', 'abc', 'ü', '\u0308', '_', ' ', '\n', '🌿', '麻');

    fc.assert(fc.property(fc.string({ unit }), (text) => joinSegments(text) === text));
  });
});

describe('findTokenAtCaret', () => {
  it('returns the incomplete mention before the caret', () => {
    expect(findTokenAtCaret('hi @mi there', 6)).toEqual({ sigil: '@', word: 'mi', start: 3, end: 6 });
  });

  it('returns nothing once a space follows the mention', () => {
    expect(findTokenAtCaret('hi @mira ', 9)).toBeUndefined();
  });
});

describe('completeToken', () => {
  it('leaves one space between the completed word and the following text', () => {
    expect(completeToken('hi @mi there', { sigil: '@', word: 'mi', start: 3, end: 6 }, 'mira')).toBe(
      'hi @mira there',
    );
  });
});
