const LINK_PATTERN = /\/invite\/([0-9a-f]{32})\b/;
const CODE_PATTERN = /^[0-9a-f]{32}$/;

/** Extracts the invite code from a link, from a message that contains one, or from the bare code. */
export function parseInviteCode(input: string): string | undefined {
  const text = input.toLowerCase();
  return LINK_PATTERN.exec(text)?.[1] ?? CODE_PATTERN.exec(text.replace(/[\s-]/g, ''))?.[0];
}
