import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';

import { calculateLakeArea, isInBounds } from '../../../geo/bounds';
import { useTheme } from '../../../ui/theme/useTheme';
import { usePack } from '../../content-pack/usePack';
import { formatPath, type Projection, projectPosition } from './projection';
import { reduceRing } from './reduceRing';

/** The shoreline is reduced once per cell of this size, not for every fix. */
const CELL_SIZE_DEG = 0.002;
const EXTENT_DEG = 0.02;
const BACKDROP_PATH = 'M-3000 -3000H3000V3000H-3000Z';

const snapToCell = (degrees: number) => Math.round(degrees / CELL_SIZE_DEG) * CELL_SIZE_DEG;

/** Draws the land over the water. Outside the area that the pack covers, it draws nothing. */
export const ShoreLayer = memo(function ShoreLayerContent({ center, dpPerMetre }: Projection) {
  const { colors } = useTheme();
  const { bounds, shoreline } = usePack().content.lake;
  const cellLat = snapToCell(center.lat);
  const cellLon = snapToCell(center.lon);
  const rings = useMemo(
    () =>
      shoreline.coordinates
        .flat()
        .map((ring) =>
          reduceRing(ring, [
            cellLon - EXTENT_DEG,
            cellLat - EXTENT_DEG,
            cellLon + EXTENT_DEG,
            cellLat + EXTENT_DEG,
          ]),
        )
        .filter((ring) => ring.length > 0),
    [shoreline, cellLat, cellLon],
  );
  if (!isInBounds(center, calculateLakeArea(bounds))) {
    return null;
  }
  const ringPaths = rings.map((ring) =>
    formatPath(ring.map(([lon, lat]) => projectPosition({ center, dpPerMetre }, { lat, lon }))),
  );
  return (
    <Path
      d={[BACKDROP_PATH, ...ringPaths].join('')}
      fill={colors.land}
      fillRule="evenodd"
      stroke={colors.shoreline}
      strokeWidth={1.25}
      strokeLinejoin="round"
    />
  );
});
