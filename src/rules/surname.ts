import {
  DOTTED_INITIALS,
  foldName,
  GENERATIONS,
  isAmong,
  isTitle,
  partsOf,
  wordsOf,
} from './names';
import type { Observer } from './roster';

type Names = Pick<Observer, 'surname' | 'fullName'>;

/** "JP". In lower case, it could be somebody's name. */
const BARE_INITIALS = /^\p{Lu}{2,3}\.?$/u;
/** Keeps a pasted paragraph from being searched for a surname. */
const MOST_WORDS = 20;

/** The whole surname must be there. Titles, own initials and own names may stand around it. */
export function surnameMatches({ surname, fullName }: Names, typed: string): boolean {
  const isOwn = (word: string): boolean => isAmong(word, wordsOf(fullName));
  const ownInitials = otherNames(fullName, surname).map(initialOf);
  const startsLikeOwn = (word: string): boolean => ownInitials.includes(initialOf(word));
  // Among other capitals, ANN may be a name, so each of its letters must fit.
  const isInitials = (word: string): boolean =>
    DOTTED_INITIALS.test(word) ||
    (BARE_INITIALS.test(word) &&
      (/\p{Ll}/u.test(typed) || [...foldName(word)].every(startsLikeOwn)));

  return wordsBeside([surname, withoutGeneration(surname), fullName], typed).some((others) => {
    const names = others.filter((word) => !isTitle(word));
    return names.every(
      (word, index) => isOwn(word) || (isInitials(word) && (index > 0 || startsLikeOwn(word))),
    );
  });
}

/** An observer who copies their surname from the name on the form must not be turned away. */
export function showsSurname({ surname, fullName }: Names): boolean {
  // The usual case, which spares a large import the search below.
  if (fullName.endsWith(` ${surname}`)) return true;
  // Chinese, Japanese and Korean put no space after it.
  if (!/\p{LC}/u.test(surname)) return foldName(fullName).includes(foldName(surname));
  return wordsBeside([surname, withoutGeneration(surname)], fullName).length > 0;
}

/** For each run of words that spells one of the names, the words that are left. */
function wordsBeside(names: string[], text: string): string[][] {
  const words = wordsOf(text);
  if (words.length > MOST_WORDS) return [];
  const found = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const run = words.slice(start, end).join('');
      if (isAmong(run, names)) found.push([...words.slice(0, start), ...words.slice(end)]);
    }
  }
  return found;
}

/** The surname is set aside once, since Yang Yang is also called Yang. */
function otherNames(fullName: string, surname: string): string[] {
  // Brackets hold what tells namesakes apart, such as a ward.
  const names = partsOf(fullName.replace(/\(.*\)/, ''));
  for (const part of partsOf(surname)) {
    const at = names.findIndex((name) => isAmong(name, [part]));
    if (at >= 0) names.splice(at, 1);
  }
  return names;
}

function initialOf(word: string): string {
  return foldName(word).charAt(0);
}

/** "Hale Jr." is Hale, but Mr Senior keeps his name. */
function withoutGeneration(surname: string): string {
  const [first, ...rest] = wordsOf(surname);
  return [first, ...rest.filter((word) => !GENERATIONS.test(foldName(word)))].join(' ');
}
