import type { PhotoRow } from '../../db/schema/photos.ts';

// Optional marks only: Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and
// variation selectors. Other marks, such as Devanagari vowels, distinguish words.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

// Characters that Unicode does not decompose, and the typographic quotes of phone keyboards.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Folds case, accents and white space, for both stored captions and search terms. */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  return [...unaccentedText.normalize('NFC').replace(/\s+/g, ' ')]
    .map((character) => REPLACEMENTS[character] ?? character)
    .join('');
}

/** The columns to write whenever a caption is written. */
export function getCaptionColumns(
  caption: string | null,
): Pick<PhotoRow, 'caption' | 'searchText'> {
  return { caption, searchText: caption && normalizeSearchText(caption) };
}
