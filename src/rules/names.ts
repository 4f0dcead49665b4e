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
/** "A", "a.n.", "J-P" or "JP". In lower case, "jp" could be somebody's name. */
const INITIALS = /^((\p{LC}([.\p{Pd}]+|$))+|\p{Lu}{2,3}\.?)$/u;
/** Narrower, since a roster in capitals has names such as LI. */
const INITIAL = /^(\p{LC}(\.|$))+$/u;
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

/** A full stop parts "Dr.Okafor" and "A.Okafor", but not "M.D." */
export function wordsOf(name: string): string[] {
  return name.split(/[\s,]+|\.(?=\p{L}{2})/u).filter((word) => foldName(word));
}

export function isTitle(word: string): boolean {
  const bare = word.toLowerCase().replace(/[.,/]/g, '');
  return TITLES.test(bare) || GENERATIONS.test(bare);
}

/** The whole surname must be there. Titles, initials and other own names may stand around it. */
export function surnameMatches(
  { surname, fullName }: Pick<Observer, 'surname' | 'fullName'>,
  typed: string,
): boolean {
  const words = wordsOf(typed);
  if (words.length > MOST_WORDS) return false;

  const surnames = [surname, withoutGeneration(surname), fullName];
  const isExtra = (word: string): boolean =>
    isTitle(word) || INITIALS.test(word) || isAmong(word, wordsOf(fullName));

  // Tries each run of words as the surname, since it may have several.
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const candidate = words.slice(start, end).join('');
      const others = [...words.slice(0, start), ...words.slice(end)];
      if (isAmong(candidate, surnames) && others.every(isExtra)) return true;
    }
  }
  return false;
}

/** A corrected or married name keeps a word of the old one, other than a title or an initial. */
export function couldBeOnePerson(name: string, otherName: string): boolean {
  const partsOf = (whole: string): string[] => [
    whole,
    ...wordsOf(whole.replace(/\p{Pd}/gu, ' ')).filter(
      (word) => !isTitle(word) && !INITIAL.test(word),
    ),
  ];
  return partsOf(name).some((part) => isAmong(part, partsOf(otherName)));
}

function isAmong(name: string, names: string[]): boolean {
  const spellings = names.flatMap(spellingsOf);
  return spellingsOf(name).some((spelling) => spellings.includes(spelling));
}

/** "Hale Jr." is Hale, but Mr Senior keeps his name. */
function withoutGeneration(surname: string): string {
  const [first, ...rest] = wordsOf(surname);
  return [first, ...rest.filter((word) => !GENERATIONS.test(foldName(word)))].join(' ');
}
