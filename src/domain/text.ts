/** The one unit of length for inputs, counters and validators: Unicode code points. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Trims a one-line text and collapses its inner spaces. Invisible characters alone are empty. */
export function tidyName(text: string): string {
  return /^[\s\u200b-\u200f\u2060]*$/.test(text) ? '' : text.trim().replace(/\s+/g, ' ');
}

/** Equal for names that differ only in spacing, case or Unicode form. */
export function nameKey(text: string | null): string {
  return tidyName(text ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}

/** Like `nameKey`, and also blind to accents and to the keyboard's curly apostrophe. */
export function searchKey(text: string | null): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

/** The items whose `searchKey` holds every word of the query. */
export function search<T extends { searchKey: string }>(items: readonly T[], query: string): T[] {
  const words = searchKey(query).split(' ');
  return items.filter((item) => words.every((word) => item.searchKey.includes(word)));
}
