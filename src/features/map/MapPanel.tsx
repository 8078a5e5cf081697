import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { SpeedReadouts } from '../speed/SpeedReadouts';
import { MapBanner } from './MapBanner';
import { useBanner } from './useBanner';
import { CONTROL_INSET, useMapLayout } from './useMapLayout';

interface MapPanelProps {
  onShowLake(): void;
  /** The row of buttons. */
  children: ReactNode;
}

/** The banner, the readouts and the buttons. It grows upwards, so the buttons never move. */
export function MapPanel({ onShowLake, children }: MapPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelPlacement, panelWidth, mapLeft } = useMapLayout();
  const bannerKind = useBanner();
  const bottomInset = Math.max(insets.bottom, CONTROL_INSET);
  const frameStyle = {
    bottom: { paddingBottom: bottomInset },
    floating: {
      width: panelWidth,
      marginLeft: insets.left + CONTROL_INSET,
      marginBottom: bottomInset,
    },
    side: {
      width: mapLeft,
      paddingTop: insets.top,
      paddingLeft: insets.left,
      paddingBottom: bottomInset,
    },
  }[panelPlacement];

  return (
    <View style={[styles.panel, styles[panelPlacement], frameStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollArea}
        contentContainerStyle={styles.content}
      >
        {bannerKind !== null && <MapBanner kind={bannerKind} onShowLake={onShowLake} />}
        {bannerKind !== 'permission' && (
          <View style={styles.readouts}>
            <SpeedReadouts />
          </View>
        )}
      </ScrollView>
      <View style={[styles.actions, bannerKind === 'permission' && styles.detached]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  bottom: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  floating: {
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  side: { flexGrow: 1, borderRightWidth: 1, borderColor: colors.divider },
  scrollArea: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  readouts: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  detached: { paddingTop: SPACING.md },
}));
