import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useFloatingStyles } from './useFloatingStyles';

export function ZoomButtons({ onZoom }: { onZoom(zoomDelta: number): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={useFloatingStyles().surface}>
      <IconButton icon={Plus} accessibleName={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <View style={styles.divider} />
      <IconButton icon={Minus} accessibleName={t('map.zoomOut')} onPress={() => onZoom(-1)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
