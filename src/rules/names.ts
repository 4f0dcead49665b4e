/** Letters that Unicode does not split into a base and an accent, as a plain keyboard types them. */
const PLAIN_SPELLINGS: Readonly<Record<string, string>> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ɓ: 'b',
  đ: 'd',
  ð: 'd',
  ɖ: 'd',
  ɗ: 'd',
  ə: 'e',
  ǝ: 'e',
  ɛ: 'e',
  ƒ: 'f',
  ǥ: 'g',
  ħ: 'h',
  ı: 'i',
  ɨ: 'i',
  ƙ: 'k',
  ł: 'l',
  ŋ: 'n',
  ɲ: 'n',
  ø: 'o',
  ɔ: 'o',
  ŧ: 't',
  ʉ: 'u',
  ƴ: 'y',
  ς: 'σ',
  ی: 'ي',
  ى: 'ي',
  ک: 'ك',
};

/** In these scripts marks are optional. In others, such as Devanagari or kana, they spell the name. */
const ACCENTED_LETTER = /([\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Hebr}])\p{M}+/gu;

/** Unicode classes the ʻokina, its kin and the Arabic tatweel as letters, though they are not. */
const NOT_SPELLING = /[^\p{L}\p{M}\p{N}]|[\u02b0-\u02ff\u0640\ua78c]/gu;

/** A name without its case, accents, spaces and punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_SPELLING, '')
    .replace(ACCENTED_LETTER, '$1')
    .replace(/[^a-z]/gu, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

export function surnameMatches(surname: string, typed: string): boolean {
  const folded = foldName(typed);
  return folded !== '' && folded === foldName(surname);
}

/** Finds the items whose name holds every word of a query. */
export function nameSearch<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): (query: string) => readonly T[] {
  const names = items.map((item) => foldName(nameOf(item)));
  return (query) => {
    const words = query.split(/\s+/).map(foldName);
    return items.filter((_item, index) => words.every((word) => names[index]?.includes(word)));
  };
}
