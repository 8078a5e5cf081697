import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useReducedMotion } from '../../../ui/useReducedMotion';

const HALF_PERIOD_MS = 500;

/** A frame around the screen that pulses at 1 Hz, or stays lit with reduced motion. */
export function PulsingBorder() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      opacity.setValue(1);
      return undefined;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: HALF_PERIOD_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.border, { opacity }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 6,
    borderColor: colors.onDanger,
    pointerEvents: 'none',
  },
}));
