/** Letters that Unicode does not split into a base and an accent, after what is typed for them. */
const PLAIN_SPELLINGS = spellingTable(`
  ae:æ oe:œ ss:ß th:þ b:ɓ d:đðɖɗ e:əǝɛ f:ƒ g:ǥ h:ħ i:ıɨ k:ƙ l:ł n:ŋɲ o:øɔ t:ŧ u:ʉ y:ƴ σ:ς
  ي:یى
  ك:ک`);
const SPELLED_OUT = spellingTable('ae:ä oe:öø ue:ü aa:å dj:đ a:ə');

/** What goes before or after a clinician's name, folded. */
const TITLES =
  /^(dra?|dre|doctor|doc|prof|professor|assoc|aprof|mr|mrs|ms|miss|mx|sir|dame|sister|nurse|med|md|do|phd|mph|mbbs|mbchb|rn|np|pa|f(rc|ac)[a-z]{1,3}|mrc[a-z]{1,3})$/;
export const GENERATIONS = /^(jr|jnr|junior|sr|snr|senior|ii|iii|iv)$/;
/** "A", "a.n." or "J-P". */
export const DOTTED_INITIALS = /^(\p{LC}([.\p{Pd}]+|$))+$/u;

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

/** A full stop parts "Dr.Okafor" and "A.O'Neil", but not "M.D." */
export function wordsOf(name: string): string[] {
  return name.split(/[\s,]+|\.(?=\p{L}[^\s,.])/u).filter((word) => foldName(word));
}

export function isTitle(word: string): boolean {
  const bare = word.toLowerCase().replace(/[.,/]/g, '');
  return TITLES.test(bare) || GENERATIONS.test(bare);
}

/** A corrected or married name keeps a word of the old one, other than a title or an initial. */
export function couldBeOnePerson(name: string, otherName: string): boolean {
  const tellingParts = (whole: string): string[] => [
    whole,
    ...partsOf(whole).filter((word) => !DOTTED_INITIALS.test(word)),
  ];
  return tellingParts(name).some((part) => isAmong(part, tellingParts(otherName)));
}

/** Without titles, and with each half of a double name on its own. */
export function partsOf(name: string): string[] {
  return wordsOf(name.replace(/\p{Pd}/gu, ' ')).filter((word) => !isTitle(word));
}

export function isAmong(name: string, names: string[]): boolean {
  const spellings = names.flatMap(spellingsOf);
  return spellingsOf(name).some((spelling) => spellings.includes(spelling));
}
