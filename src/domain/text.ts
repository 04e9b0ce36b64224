/** Length as the server counts it: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that `text` wraps as one unit. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
