/** The later parts of the German compounds that are wider than a phone at large text. */
const COMPOUND_BOUNDARY =
  /([a-zäöü]{3})(?=ämter|gefahr|geschwindigkeit|gesellschaft|leuchten|pflicht|schifffahrt|schutz|stättersee|temperatur|verbot|verordnung)/g;

/** Marks where a compound may wrap. iOS would otherwise break it at any letter, with no hyphen. */
export function addSoftHyphens(text: string): string {
  return text.replace(COMPOUND_BOUNDARY, '$1\u00ad');
}
