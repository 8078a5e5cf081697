import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { SPACING } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';

const SAMPLE_WIDTH = 16;

function LegendItem({ label, line }: { label: string; line?: 'solid' | 'dashed' }) {
  const { colors } = useTheme();
  const lineProps =
    line === 'solid'
      ? { stroke: colors.primary, strokeWidth: 2 }
      : { stroke: colors.shoreline, strokeDasharray: '3 3' };
  return (
    <View style={[styles.item, { backgroundColor: colors.water }]}>
      {line && (
        <Svg width={SAMPLE_WIDTH} height={4}>
          <Line x1={0} y1={2} x2={SAMPLE_WIDTH} y2={2} {...lineProps} />
        </Svg>
      )}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

interface MapLegendProps {
  hasTrack: boolean;
  /** Null until there is a fix. */
  thresholdM: number | null;
  onAdjust(): void;
}

/** With large text it is reduced to one line, which leaves the height to the ring. */
export function MapLegend({ hasTrack, thresholdM, onAdjust }: MapLegendProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const firstItem = hasTrack ? (
    <LegendItem line="solid" label={t('anchor.map.track')} />
  ) : (
    <LegendItem label={t('anchor.map.dragHint')} />
  );
  return (
    <View style={[styles.legend, !isLargeText && styles.overlapping]}>
      <View style={styles.items}>
        {thresholdM !== null && (
          <>
            {!isLargeText && firstItem}
            <LegendItem
              line="dashed"
              label={t('anchor.map.threshold', { distance: Math.round(thresholdM) })}
            />
          </>
        )}
      </View>
      {isLargeText ? (
        <IconButton
          icon={SlidersHorizontal}
          accessibleName={t('anchor.adjust.open')}
          onPress={onAdjust}
        />
      ) : (
        <Button
          variant="text"
          icon={SlidersHorizontal}
          label={t('anchor.adjust.open')}
          onPress={onAdjust}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  // The ring leaves the corners free, so a legend of regular size can reach into them.
  overlapping: { marginTop: -SPACING.lg },
  items: { flex: 1, alignItems: 'flex-start', gap: 2 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
  },
});
