// Latin letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};

// While typing, the first consonant of the next syllable shows as the last one of the previous.
const FINAL_JAMO = "ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ";
const INITIAL_JAMO = "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ";

/**
 * Drops case, accents, spaces and punctuation. Hangul stays decomposed into jamo, so that a
 * syllable that is still being typed matches.
 */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\s.,'’·-]/g, "")
    .replace(/[łøđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u11a8-\u11c2]/g, (jamo) => INITIAL_JAMO[FINAL_JAMO.indexOf(jamo)] ?? jamo);
}

/**
 * Builds a search over `items`. Items with a name that starts with the query come first; within
 * each group, `items` keeps its order.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getNames: (item: Item) => string[],
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, names: getNames(item).map(normalizeSearchText) }));
  return (query) => {
    const term = normalizeSearchText(query);
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const { item, names } of entries) {
      if (names.some((name) => name.startsWith(term))) prefixMatches.push(item);
      else if (names.some((name) => name.includes(term))) otherMatches.push(item);
    }
    return [...prefixMatches, ...otherMatches];
  };
}
