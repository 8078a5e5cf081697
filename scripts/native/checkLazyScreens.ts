import { buildSync } from 'esbuild';

const SCREEN_PATTERN = /^src\/features\/[^/]+\/\w+Screen\.tsx$/;
const EAGER_SCREEN = 'src/features/map/MapScreen.tsx';

/** No chain of static imports may lead from the entry point to a screen other than the map. */
export function checkLazyScreens(): string[] {
  const { metafile } = buildSync({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });

  // Iterating over a set also visits the paths that are added meanwhile.
  const eagerPaths = new Set(['index.js']);
  for (const importerPath of eagerPaths) {
    for (const { kind, path } of metafile.inputs[importerPath]?.imports ?? []) {
      if (kind !== 'dynamic-import') {
        eagerPaths.add(path);
      }
    }
  }
  return [...eagerPaths]
    .filter((path) => SCREEN_PATTERN.test(path) && path !== EAGER_SCREEN)
    .map((path) => `${path} is imported statically`);
}
