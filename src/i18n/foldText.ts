/** Removes case and accents. */
export function foldAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

/** Drops the "e" of "ae", "oe" and "ue" from text that `foldAccents` has returned. */
export function foldUmlautSpellings(text: string): string {
  return text.replace(/([aou])e+/g, '$1');
}

/**
 * Returns the form in which search compares text: without case and accents, and with an umlaut
 * equal to its two-letter spelling. "Flüelen", "Fluelen" and "Flueelen" give the same result.
 */
export function foldText(text: string): string {
  return foldUmlautSpellings(foldAccents(text));
}

/** Returns the distinct folded words of a search query. */
export function splitQuery(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((word) => word !== '');
}
