import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { AnchorButton } from './AnchorButton';
import type { CameraController } from './cameraController';
import { useMapLayout } from './useMapLayout';

/** A narrower panel puts each icon above its label. */
const MIN_INLINE_PANEL_WIDTH = 360;

interface PanelActionsProps {
  cameraController: CameraController;
  onOpenLayers(): void;
  onCenter(): void;
}

export function PanelActions({ cameraController, onOpenLayers, onCenter }: PanelActionsProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { panelWidth } = useMapLayout();
  const isFollowing = useStore(cameraController, ({ followMode }) => followMode === 'on');
  const buttonStyle = [
    styles.button,
    (isLargeText || panelWidth < MIN_INLINE_PANEL_WIDTH) && styles.stacked,
    isLargeText && styles.contentWidth,
  ];
  const buttonProps = { isDense: isLargeText, style: buttonStyle };
  return (
    <View style={[styles.actions, isLargeText && styles.wrapping]}>
      <Button icon={Layers} label={t('map.layers')} onPress={onOpenLayers} {...buttonProps} />
      <AnchorButton {...buttonProps} />
      <Button
        icon={LocateFixed}
        variant={isFollowing ? 'active' : 'secondary'}
        label={t('map.centre')}
        accessibleName={isFollowing ? t('map.centreFollowing') : undefined}
        onPress={onCenter}
        {...buttonProps}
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
