import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '../../../contracts/zone';
import type { CameraPosition, MapContentProps, MapRegion } from '../../services/MapView';
import { Notice } from '../../ui/Notice';
import { FLOATING_SHADOW, SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useBaseMap } from './useBaseMap';
import { useMapAppearance } from './useMapAppearance';

type LakeMapProps = MapContentProps & { searchedBan?: Zone };

/** The lake with its zones, on the chosen base map. It fills its parent. */
export function LakeMap({ initialCamera, searchedBan, onRegionChange, ...content }: LakeMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = useMapAppearance(searchedBan);
  const { BaseMap, onLoad, hasTimedOut } = useBaseMap();
  const latestCamera = useRef<CameraPosition>(null);

  function handleRegionChange(region: MapRegion) {
    latestCamera.current = { center: region.center, zoom: region.zoom };
    onRegionChange?.(region);
  }

  return (
    <View style={styles.container}>
      {/* MapLibre on Android restores sources in arbitrary order after a style change, so a new
          style gets a new map, which starts where the previous one stopped. */}
      <BaseMap
        key={`${appearance.pack.version}-${appearance.themeName}`}
        {...content}
        appearance={appearance}
        initialCamera={latestCamera.current ?? initialCamera}
        onRegionChange={handleRegionChange}
        onLoad={onLoad}
      />
      {hasTimedOut && (
        <View style={[styles.noticeArea, content.padding]}>
          <Notice
            tone="neutral"
            message={t('chart.googleMapTimeout')}
            isAnnounced
            style={styles.notice}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.land },
  noticeArea: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  // The right margin keeps it clear of the map screen's zoom buttons.
  notice: {
    maxWidth: 440,
    margin: SPACING.md,
    marginRight: SPACING.md + TOUCH_TARGET + SPACING.sm,
    boxShadow: FLOATING_SHADOW,
  },
}));
