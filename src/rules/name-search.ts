import { foldName, isTitle, spellingsOf, wordsOf } from './names';

/**
 * Finds the items whose name holds every word of a query, titles aside. Whole words come first,
 * then the starts of words, and equals keep their order.
 */
export function nameSearch<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): (query: string) => readonly T[] {
  const entries = items.map((item) => {
    const words = nameOf(item).split(/[\s\p{Pd}]+/u);
    const spaced = ` ${words.flatMap(spellingsOf).join(' ')} `;
    return { item, spaced, joined: spellingsOf(nameOf(item)).join(' ') };
  });
  return (query) => {
    const typed = wordsOf(query);
    // A title alone may be a name, or the start of one: Do, or Dr for Drew.
    const words = (typed.every(isTitle) ? typed.slice(-1) : typed).map(foldName);
    const needed = typed.every(isTitle) ? words : words.filter((word) => !isTitle(word));
    const closeness = (spaced: string): number =>
      words.flatMap((word) => [` ${word}`, ` ${word} `]).filter((part) => spaced.includes(part))
        .length;
    return entries
      .filter(({ joined }) => needed.every((word) => joined.includes(word)))
      .map(({ item, spaced }) => ({ item, closeness: closeness(spaced) }))
      .sort((a, b) => b.closeness - a.closeness)
      .map(({ item }) => item);
  };
}
