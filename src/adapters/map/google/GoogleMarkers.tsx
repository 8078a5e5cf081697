import { memo } from 'react';
import { View } from 'react-native';

import { COUNT_BADGE } from '../../../features/chart/symbolStyles';
import type { MapMarker } from '../../../services/MapView';
import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { Badge } from './Badge';
import { ViewMarker } from './ViewMarker';

interface GoogleMarkersProps {
  markers: readonly MapMarker[];
  hasNames: boolean;
}

function PlaceBadge({ marker, hasName }: { marker: MapMarker; hasName: boolean }) {
  const styles = useStyles();
  const { icon, label, hiddenCount = 0 } = marker;
  return (
    <View style={[styles.placeBadge, hasName && styles.withName]}>
      <Badge name={icon} />
      {hiddenCount > 0 && (
        <View style={styles.count}>
          <Badge name="count" count={`+${hiddenCount}`} />
        </View>
      )}
      {hasName && (
        <AppText variant="label" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {label}
        </AppText>
      )}
    </View>
  );
}

export const GoogleMarkers = memo(function MarkerList({ markers, hasNames }: GoogleMarkersProps) {
  return markers.map((marker) => {
    const { key, icon, label, hiddenCount, lat, lon } = marker;
    const contentKey = [key, icon, label, hiddenCount, hasNames].join();
    return (
      <ViewMarker key={contentKey} position={{ lat, lon }} zIndex={2}>
        {icon === 'cluster' ? (
          <Badge name={icon} count={label} />
        ) : (
          <PlaceBadge marker={marker} hasName={hasNames} />
        )}
      </ViewMarker>
    );
  });
});

const useStyles = createThemedStyles((colors) => ({
  // The badge stays in the middle, where the marker is anchored.
  placeBadge: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  withName: { width: 132, height: 68 },
  count: {
    position: 'absolute',
    transform: [{ translateX: COUNT_BADGE.offset }, { translateY: -COUNT_BADGE.offset }],
  },
  name: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
