import { FLOATING_SHADOW, RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';

/** The surface of a control that floats over the map, and the pressed state of its buttons. */
export const useFloatingStyles = createThemedStyles((colors) => ({
  surface: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  pressed: { backgroundColor: colors.divider },
}));
