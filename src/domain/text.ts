/** Characters that databases and screens cannot carry. A NUL would end the text. */
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f]/g;

/** Spaces, joiners, direction marks, fillers, variation selectors and tags. */
const INVISIBLE =
  /^[\s\x80-\x9f\xad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\u034f\u17b4\u17b5\u180b-\u180f\ufe00-\ufe0f\u{e0000}-\u{e01ef}]*$/u;

const APOSTROPHES = /[‘’ʼ`´′]/g;

/** The one unit of length for inputs, counters and validators: Unicode code points. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Trims a text. Invisible characters alone are empty. */
export function tidyText(text: string): string {
  const kept = text.replace(CONTROLS, '');
  return INVISIBLE.test(kept) ? '' : kept.trim();
}

/** Like `tidyText`, for one line: inner spaces collapse too. */
export function tidyName(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

/** Equal for names that differ only in spacing, case, Unicode form or the kind of apostrophe. */
export function nameKey(text: string | null): string {
  return tidyName((text ?? '').replace(/\u200b/g, ''))
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}

/** Like `nameKey`, and also blind to accents. */
export function sortKey(text: string | null): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Spaces, and the punctuation and signs of ASCII, Latin-1, general use and CJK. */
const UNSEARCHED = /[ -/:-@[-`{-~\xa1-\xbf\u2010-\u205e\u3001-\u3003\u30fb]/g;

/**
 * The items that hold every word of the query, whatever the spaces and punctuation. An item's `keys`
 * are the `sortKey` of each of its fields, a line each.
 */
export function search<T extends { keys: string }>(items: readonly T[], query: string): T[] {
  const bare = (text: string): string => text.replace(UNSEARCHED, '');
  const words = sortKey(query).split(' ').map(bare).filter(Boolean);
  return items.filter((item) => words.every((word) => bare(item.keys).includes(word)));
}
