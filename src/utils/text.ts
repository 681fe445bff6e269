// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Other combining marks
// (Devanagari vowels, Japanese dakuten) distinguish words, so they stay.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

// Letters that Unicode normalization does not decompose, and the apostrophe of iOS's keyboard.
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes case and accents, for comparison with a search query. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (letter) => REPLACEMENTS[letter] ?? letter);
}

/** Turns a handle as people type it (` @Sam_1 `) into its stored form. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** Orders by UTF-16 code unit, which suits ids, calendar dates and ISO timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
