import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { TwoPane } from '../../ui/TwoPane';
import { useLayout } from '../../ui/useLayout';
import { RingMap } from './ring/RingMap';
import { calculateThresholdM } from './rules/anchorRule';
import { MapLegend } from './screen/MapLegend';
import type { ScreenModel, SheetName } from './screen/ScreenModel';
import { useArmingFlow } from './screen/useArmingFlow';
import { useReadiness } from './screen/useReadiness';
import { useRingEditor } from './screen/useRingEditor';
import { WatchHeader } from './screen/WatchHeader';
import { WatchModals } from './screen/WatchModals';
import { WatchPanel } from './screen/WatchPanel';
import { useLiveWatch } from './useLiveWatch';

function useScreenModel(): ScreenModel {
  const isFocused = useIsFocused();
  const watch = useLiveWatch(isFocused);
  const checks = useReadiness(watch, isFocused);
  const editor = useRingEditor(watch);
  const arming = useArmingFlow(editor);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  return { watch, checks, editor, arming, sheet, setSheet };
}

export default function AnchorWatchScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, isLargeText, isTablet } = useLayout();
  const model = useScreenModel();
  const { watch, editor, setSheet } = model;
  const paddingTop = insets.top;
  const paddingBottom = Math.max(insets.bottom, SPACING.md);

  const header = <WatchHeader watch={watch} />;
  const map = (
    <>
      <RingMap
        watch={watch}
        center={editor.center}
        radiusM={editor.radiusM}
        onMoveAnchor={editor.moveAnchor}
      />
      <MapLegend
        hasTrack={watch.state !== 'off'}
        thresholdM={watch.usableFix && calculateThresholdM(editor, watch.usableFix)}
        onAdjust={() => setSheet('adjust')}
      />
    </>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left }]}>
      {hasSidePanel ? (
        <TwoPane
          side={
            <View style={[styles.sidePanel, { paddingTop, paddingBottom }]}>
              {header}
              <WatchPanel {...model} />
            </View>
          }
          main={
            <View
              style={[
                styles.mapArea,
                { paddingLeft: SPACING.sm, paddingRight: insets.right + SPACING.sm },
                { paddingTop: paddingTop + (isTablet ? SPACING.xxl : SPACING.md), paddingBottom },
              ]}
            >
              {map}
            </View>
          }
        />
      ) : (
        <>
          <View style={[styles.mapArea, styles.phoneMapArea, { paddingTop }]}>
            {header}
            {map}
          </View>
          <View style={[styles.bottomPanel, isLargeText && styles.lowPanel, { paddingBottom }]}>
            <WatchPanel {...model} />
          </View>
        </>
      )}
      <WatchModals {...model} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.water },
  // The map area continues behind the panel's rounded corners.
  phoneMapArea: { paddingBottom: RADIUS.sheet, marginBottom: -RADIUS.sheet },
  sidePanel: { flex: 1 },
  bottomPanel: {
    maxHeight: '53%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  // Large text makes the header taller, and the ring needs the difference.
  lowPanel: { maxHeight: '47%' },
}));
