import { memo } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme/useTheme';
import type { SwingTrack } from '../rules/swingTrack';
import { formatPath, type Projection, projectPosition } from './projection';

/** Oldest first. */
const SECTION_OPACITIES = [0.2, 0.32, 0.5, 0.9];

/** Draws the swing track, fading with age. */
export const TrackLayer = memo(function TrackLayerContent({
  track,
  ...projection
}: Projection & { track: SwingTrack }) {
  const { colors } = useTheme();
  const points = track.map((position) => projectPosition(projection, position));
  const sectionLength = Math.ceil(points.length / SECTION_OPACITIES.length);
  return SECTION_OPACITIES.map((opacity, index) => {
    const section = points.slice(index * sectionLength, (index + 1) * sectionLength + 1);
    return section.length < 2 ? null : (
      <Path
        key={opacity}
        d={formatPath(section)}
        fill="none"
        stroke={colors.primary}
        strokeOpacity={opacity}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  });
});
