import { FACILITIES } from '../../contracts/port';
import { drawPortScene } from './drawPortScene';
import { LANDMARK_SCENES } from './landmarks';
import { SCENE_COLORS } from './palette';
import { drawAnchoragePoster } from './posters/anchorage';
import { drawLakePoster } from './posters/lake';
import { drawStationPoster } from './posters/station';
import { SIGNAL_PICTURES } from './signals';

const FLAT_ELEMENTS = ['svg', 'g', 'clipPath', 'rect', 'circle', 'path'];

const landmarkScenes = Object.values(LANDMARK_SCENES).map((drawScene) => drawScene());
const portScenes = Array.from({ length: 40 }, (_, index) => `port-${index}`).flatMap((id) => [
  drawPortScene({ id, type: 'harbour', facilities: [] }),
  drawPortScene({ id, type: 'harbour', facilities: [...FACILITIES] }),
  drawPortScene({ id, type: 'guest_jetty', facilities: [] }),
]);
const posters = [drawLakePoster(), drawStationPoster(), drawAnchoragePoster()];
const scenes = [...landmarkScenes, ...portScenes, ...posters];
const signals = Object.values(SIGNAL_PICTURES).map((drawSignal) => drawSignal());

function findDistinctMatches(documents: string[], pattern: RegExp): string[] {
  return [...new Set(documents.flatMap((svg) => svg.match(pattern) ?? []))];
}

test('every scene is 600 × 400', () => {
  expect(findDistinctMatches(scenes, /viewBox="[^"]*"/g)).toEqual(['viewBox="0 0 600 400"']);
});

test('every signal picture is square', () => {
  expect(findDistinctMatches(signals, /viewBox="[^"]*"/g)).toEqual(['viewBox="0 0 100 100"']);
});

test('scenes use only the scene palette', () => {
  const colors = findDistinctMatches(scenes, /(?<=(fill|stroke)=")[^"]*/g);

  expect(new Set(colors)).toEqual(new Set([...Object.values(SCENE_COLORS), 'none']));
});

test('no picture uses a gradient, a filter or text', () => {
  const elements = findDistinctMatches([...scenes, ...signals], /(?<=<)\w+/g);

  expect(new Set(elements)).toEqual(new Set(FLAT_ELEMENTS));
});

test('no picture has an invalid coordinate, which the renderer would skip silently', () => {
  expect(findDistinctMatches([...scenes, ...signals], /NaN|undefined|Infinity|--/g)).toEqual([]);
});

test('no two landmarks or signals share a picture', () => {
  const pictures = [...landmarkScenes, ...signals];

  expect(new Set(pictures).size).toBe(pictures.length);
});
