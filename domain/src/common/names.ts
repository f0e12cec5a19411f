export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Converts a username as typed (` @Mia_Lund`) to its stored form (`mia_lund`). */
export function normalizeUsername(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

// Letters that users read as accented but that Unicode does not decompose.
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Returns the key under which names compare equal: no case, accents, extra spaces or leading @. */
export function toSearchKey(text: string): string {
  const unaccented = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
  const folded = Array.from(unaccented, (letter) => BASE_LETTERS[letter] ?? letter).join('');
  return collapseWhitespace(folded.trim().replace(/^@/, ''));
}
