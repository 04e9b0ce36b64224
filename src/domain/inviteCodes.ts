const LINK_PATTERN = /\/INVITE\/([0-9A-Z]{8})\b/;
const CODE_PATTERN = /^[0-9A-Z]{8}$/;
/** Includes the dashes that a phone's keyboard substitutes for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Extracts the code from typed text, a link, or a message that contains the link. */
export function parseInviteCode(text: string): string | null {
  const upperCaseText = text.toUpperCase();
  const code =
    LINK_PATTERN.exec(upperCaseText)?.[1] ?? upperCaseText.replace(SEPARATOR_PATTERN, '');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
