import { View } from 'react-native';

import { SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
