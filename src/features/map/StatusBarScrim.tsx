import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/theme/useTheme';

const HEIGHT_RATIO = 1.4;

/** Fades the map under the status bar, so that its labels do not mix with the clock. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top * HEIGHT_RATIO;
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none', position: 'absolute', top: 0, right: 0, left: 0 },
});
