import { memo } from 'react';
import { View } from 'react-native';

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

function NamedBadge({ icon, label }: Pick<MapMarker, 'icon' | 'label'>) {
  const styles = useStyles();
  return (
    <View style={styles.namedBadge}>
      <Badge name={icon} />
      <AppText variant="label" numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {label}
      </AppText>
    </View>
  );
}

export const GoogleMarkers = memo(function MarkerList({ markers, hasNames }: GoogleMarkersProps) {
  return markers.map(({ key, icon, label, ...position }) => (
    <ViewMarker key={[key, icon, label, hasNames].join()} position={position} zIndex={2}>
      {hasNames && icon !== 'cluster' ? (
        <NamedBadge icon={icon} label={label} />
      ) : (
        <Badge name={icon} count={label} />
      )}
    </ViewMarker>
  ));
});

const useStyles = createThemedStyles((colors) => ({
  // The badge stays in the middle, where the marker is anchored.
  namedBadge: { width: 132, height: 68, alignItems: 'center', justifyContent: 'center' },
  name: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
