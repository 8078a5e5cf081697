import { foldAccents, foldUmlautSpellings, splitQuery } from '../../i18n/foldText';
import type { UserPoint } from './userPoint';

const searchTexts = new WeakMap<UserPoint, string>();

/** Folding is slow without a JIT, so each version of a point is folded once. */
function getSearchText(point: UserPoint): string {
  let searchText = searchTexts.get(point);
  if (searchText === undefined) {
    // The second form keeps each "e" that `foldText` drops, so that "est" finds "guest".
    const text = foldAccents(`${point.name}\n${point.note}`);
    searchText = `${foldUmlautSpellings(text)}\n${text}`;
    searchTexts.set(point, searchText);
  }
  return searchText;
}

/** Folds `points` in advance, so that the first keystroke is as fast as the others. */
export function prepareSearch(points: readonly UserPoint[]): void {
  points.forEach(getSearchText);
}

/** Returns the points whose name or note contains every word of `query`, in their given order. */
export function filterPoints(points: readonly UserPoint[], query: string): readonly UserPoint[] {
  return splitQuery(query).reduce(
    (matches, word) => matches.filter((point) => getSearchText(point).includes(word)),
    points,
  );
}
