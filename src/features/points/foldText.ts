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
