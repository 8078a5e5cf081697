import { useNavigation } from '@react-navigation/native';
import Anchor from 'lucide-react-native/icons/anchor';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import type { CameraController } from './cameraController';
import { useMapLayout } from './useMapLayout';

/** A narrower panel puts each icon above its label. */
const MIN_INLINE_PANEL_WIDTH = 360;

interface PanelActionsProps {
  cameraController: CameraController;
  onOpenLayers(): void;
  onCentre(): void;
}

function AnchorButton({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { anchorWatch } = useRuntime();
  const isArmed = useStore(anchorWatch, ({ state }) => state !== 'off');
  const distance = useStore(anchorWatch, ({ lastDistanceM }) => lastDistanceM?.toFixed(0) ?? '–');
  const isOutsideRing = useStore(
    anchorWatch,
    ({ ring, lastDistanceM }) => ring !== null && (lastDistanceM ?? 0) > ring.radiusM,
  );
  const armedVariant = isOutsideRing ? 'destructive' : 'active';
  const armedName = t(isOutsideRing ? 'map.anchorOutside' : 'map.anchorArmed', { distance });
  return (
    <Button
      icon={isOutsideRing ? TriangleAlert : Anchor}
      variant={isArmed ? armedVariant : 'secondary'}
      label={isArmed ? `${distance} m` : t('map.anchor')}
      accessibleName={isArmed ? armedName : undefined}
      onPress={() => navigation.navigate('Home', { screen: 'AnchorWatch' })}
      style={style}
    />
  );
}

export function PanelActions({ cameraController, onOpenLayers, onCentre }: PanelActionsProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { panelWidth } = useMapLayout();
  const isFollowing = useStore(cameraController, ({ followMode }) => followMode === 'on');
  const buttonStyle = [
    styles.button,
    (isLargeText || panelWidth < MIN_INLINE_PANEL_WIDTH) && styles.stacked,
    isLargeText && styles.contentWidth,
  ];
  return (
    <View style={[styles.actions, isLargeText && styles.wrapping]}>
      <Button icon={Layers} label={t('map.layers')} onPress={onOpenLayers} style={buttonStyle} />
      <AnchorButton style={buttonStyle} />
      <Button
        icon={LocateFixed}
        variant={isFollowing ? 'active' : 'secondary'}
        label={t('map.centre')}
        accessibleName={isFollowing ? t('map.centreFollowing') : undefined}
        onPress={onCentre}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  button: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 2 },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: 3 },
  contentWidth: { flexBasis: 'auto' },
});
