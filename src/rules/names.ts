import type { Observer } from './roster';

/** Letters that Unicode does not split into a base and an accent, after what is typed for them. */
const PLAIN_SPELLINGS = spellingTable(`
  ae:æ oe:œ ss:ß th:þ b:ɓ d:đðɖɗ e:əǝɛ f:ƒ g:ǥ h:ħ i:ıɨ k:ƙ l:ł n:ŋɲ o:øɔ t:ŧ u:ʉ y:ƴ σ:ς
  ي:یى
  ك:ک`);
const SPELLED_OUT = spellingTable('ae:ä oe:öø ue:ü aa:å dj:đ a:ə');

/** What goes before or after a clinician's name, folded. */
const TITLES =
  /^(dra?|dre|doctor|doc|prof|professor|assoc|aprof|mr|mrs|ms|miss|mx|sir|dame|sister|nurse|med|md|do|phd|mph|mbbs|mbchb|rn|np|pa|f(rc|ac)[a-z]{1,3}|mrc[a-z]{1,3})$/;
const GENERATIONS = /^(jr|jnr|junior|sr|snr|senior|ii|iii|iv)$/;
/** Keeps a pasted paragraph from being searched for a surname. */
const MOST_WORDS = 20;

/** In these scripts marks are optional. In others, such as Devanagari or kana, they spell the name. */
const ACCENTED_LETTER = /([\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Hebr}])\p{M}+/gu;

/** Unicode classes the ʻokina, its kin and the Arabic tatweel as letters, though they are not. */
const NOT_SPELLING = /[^\p{L}\p{M}\p{N}]|[\u02b0-\u02ff\u0640\ua78c]/gu;

function spellingTable(pairs: string): Partial<Record<string, string>> {
  const entries = [...pairs.matchAll(/(\S+):(\S+)/gu)].flatMap(([, typed, letters = '']) =>
    [...letters].map((letter) => [letter, typed] as const),
  );
  return Object.fromEntries(entries);
}

/** A name without its case, accents, spaces and punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_SPELLING, '')
    .replace(ACCENTED_LETTER, '$1')
    .replace(/[^a-z]/gu, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** The name as it is folded, and as a passport would spell it out. */
export function spellingsOf(name: string): string[] {
  const lowerCase = name.normalize().toLowerCase();
  const spelledOut = lowerCase.replace(/[^ -~]/gu, (letter) => SPELLED_OUT[letter] ?? letter);
  return spelledOut === lowerCase ? [foldName(name)] : [foldName(name), foldName(spelledOut)];
}

/** A full stop parts "Dr.Okafor", but not "M.D." */
export function wordsOf(name: string): string[] {
  return name.split(/[\s,]+|(?<=\p{L}{2})\.(?=\p{L}{2})/u).filter((word) => foldName(word));
}

export function isTitle(word: string): boolean {
  const bare = word.toLowerCase().replace(/[.,/]/g, '');
  return TITLES.test(bare) || GENERATIONS.test(bare);
}

/** The whole surname must be there. Titles and the observer's other names may stand around it. */
export function surnameMatches(
  { surname, fullName }: Pick<Observer, 'surname' | 'fullName'>,
  typed: string,
): boolean {
  const bare = wordsOf(surname).filter(
    (word, index) => !index || !GENERATIONS.test(foldName(word)),
  );
  const accepted = [surname, bare.join(' '), fullName].flatMap(spellingsOf).filter(Boolean);
  const otherNames = wordsOf(fullName).flatMap((word) => [...spellingsOf(word), foldName(word)[0]]);
  const isExtra = (word: string): boolean =>
    isTitle(word) || spellingsOf(word).some((spelling) => otherNames.includes(spelling));

  const words = wordsOf(typed);
  if (words.length > MOST_WORDS) return false;
  const isSurname = (from: number, to: number): boolean =>
    spellingsOf(words.slice(from, to).join('')).some((spelling) => accepted.includes(spelling)) &&
    [...words.slice(0, from), ...words.slice(to)].every(isExtra);
  return words.some((_first, from) => words.some((_last, last) => isSurname(from, last + 1)));
}
