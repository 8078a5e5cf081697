import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Mountain from 'lucide-react-native/icons/mountain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Icon, type IconGlyph } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { describeStatus, type StatusTone } from './describeStatus';

const TONES: Record<StatusTone, { glyph: IconGlyph; color: ColorName }> = {
  open: { glyph: WavesHorizontal, color: 'successText' },
  zone: { glyph: Info, color: 'primary' },
  protected: { glyph: Leaf, color: 'warningText' },
  land: { glyph: Mountain, color: 'textSecondary' },
  no_fix: { glyph: LocateOff, color: 'warningText' },
  caution: { glyph: Ban, color: 'warningText' },
  violation: { glyph: TriangleAlert, color: 'dangerText' },
};

export function StatusLine() {
  const { t } = useTranslation();
  const { positionTracker, zoneMonitor } = useRuntime();
  const { isLargeText } = useLayout();
  const position = useStore(positionTracker);
  const situation = useStore(zoneMonitor, (status) => status.situation);
  const { tone, text } = describeStatus(position, situation, t);
  const { glyph, color } = TONES[tone];
  return (
    <View style={styles.line}>
      <Icon glyph={glyph} color={color} size={isLargeText ? 24 : 16} />
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
});
