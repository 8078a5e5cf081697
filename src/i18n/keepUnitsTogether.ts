const SPACE_BEFORE_UNIT = /(\d) (?=(?:m|km|kn|kW|cm|N|t|mg|s|min|h|MB)(?![a-zäöü])|[°‰%])/g;

/** Joins each number to its unit with a no-break space, so that "300 m" never spans two lines. */
export function keepUnitsTogether(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0').replace(/CHF (?=\d)/g, 'CHF\u00a0');
}
