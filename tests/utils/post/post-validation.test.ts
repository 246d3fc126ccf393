import { findCaptionError, isPostTextValid } from '@/utils/post/post-validation';

const JOINED_EMOJI = '\u{1F9D1}\u200D\u{1F373}';

describe('post validation', () => {
  it('accepts a caption of 2,200 joined emoji', () => {
    expect(findCaptionError(JOINED_EMOJI.repeat(2200))).toBeUndefined();
  });

  it('refuses a caption of 2,201 joined emoji', () => {
    expect(findCaptionError(JOINED_EMOJI.repeat(2201))).toBe('Your caption is 1 character too long.');
  });

  it('counts CR LF as one character', () => {
    expect(findCaptionError(`${'a'.repeat(2198)}\r\nb`)).toBeUndefined();
  });

  it('refuses an alt text of 501 characters', () => {
    expect(isPostTextValid('', ['', 'a'.repeat(501)])).toBe(false);
  });
});
