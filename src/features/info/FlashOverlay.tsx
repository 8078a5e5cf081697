import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { THEME_COLORS } from '../../ui/theme/colors';

const MS_PER_MINUTE = 60_000;

/** Darkens the picture under it for half of each period, which makes its light flash. */
export function FlashOverlay({ flashesPerMinute }: { flashesPerMinute: number }) {
  const { clock } = useRuntime().services;
  const [isLit, setIsLit] = useState(true);
  useEffect(
    () =>
      clock.startInterval(
        () => setIsLit((wasLit) => !wasLit),
        MS_PER_MINUTE / flashesPerMinute / 2,
      ),
    [clock, flashesPerMinute],
  );
  return isLit ? null : <View testID={`unlit-${flashesPerMinute}`} style={styles.overlay} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    borderRadius: '13%',
    opacity: 0.85,
    backgroundColor: THEME_COLORS.night.background,
  },
});
