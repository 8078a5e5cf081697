import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { SpeedReadouts } from '../speed/SpeedReadouts';
import { RulesLine } from '../zones/RulesLine';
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
  const { panelPlacement, panelLeft, panelWidth, isCompact } = useMapLayout();
  const bannerKind = useBanner();
  const hasReadouts = bannerKind !== 'permission';
  // These banners stay for long, and need the room more than the rules do.
  const hasRules = !(isCompact && (bannerKind === 'coverage' || bannerKind === 'overboard'));
  const bottomInset = Math.max(insets.bottom, CONTROL_INSET);
  const frameStyle =
    panelPlacement === 'bottom'
      ? [styles.attached, { paddingBottom: bottomInset }]
      : [styles.floating, { width: panelWidth, marginLeft: panelLeft, marginBottom: bottomInset }];

  return (
    <View style={[styles.panel, frameStyle]}>
      <ScrollView alwaysBounceVertical={false}>
        {bannerKind !== null && <MapBanner kind={bannerKind} onShowLake={onShowLake} />}
        <View style={styles.content}>
          {hasReadouts && <SpeedReadouts />}
          {hasReadouts && hasRules && <RulesLine />}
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
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg },
  belowReadouts: { paddingTop: SPACING.sm },
}));
