import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { SpeedReadouts } from '../speed/SpeedReadouts';
import { MapBanner } from './MapBanner';
import { MapStatus } from './MapStatus';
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
  const { panelPlacement, panelLeft, panelWidth } = useMapLayout();
  const bannerKind = useBanner();
  const hasReadouts = bannerKind !== 'permission';
  const bottomInset = Math.max(insets.bottom, CONTROL_INSET);
  const frameStyle =
    panelPlacement === 'bottom'
      ? [styles.attached, { paddingBottom: bottomInset }]
      : [styles.floating, { width: panelWidth, marginLeft: panelLeft, marginBottom: bottomInset }];

  return (
    <View style={[styles.panel, frameStyle, panelPlacement === 'side' && styles.fullHeight]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fullHeight}>
        {bannerKind !== null && <MapBanner kind={bannerKind} onShowLake={onShowLake} />}
        <View style={[styles.content, bannerKind !== null && styles.readoutsFirst]}>
          {panelPlacement === 'side' && (
            <View style={styles.status}>
              <MapStatus />
            </View>
          )}
          {hasReadouts && <SpeedReadouts />}
        </View>
      </ScrollView>
      <View style={[styles.actions, hasReadouts && styles.belowReadouts]}>{children}</View>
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
  attached: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  floating: {
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  fullHeight: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // In the side panel, the status must not push the speed out of view below a banner.
  readoutsFirst: { flexDirection: 'column-reverse' },
  status: { flexGrow: 1, alignItems: 'flex-start', paddingBottom: SPACING.sm },
  actions: { paddingHorizontal: SPACING.lg },
  belowReadouts: { paddingTop: SPACING.sm },
}));
