import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useFloatingStyles } from './useFloatingStyles';
import { useMapLayout } from './useMapLayout';

interface MapToolbarProps {
  onGoToNearestPort(): void;
  onAddPoint(): void;
}

export function MapToolbar({ onGoToNearestPort, onAddPoint }: MapToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const floatingStyles = useFloatingStyles();
  const hasLabels = !useMapLayout().isCompact;
  const tools = [
    { key: 'search', icon: Search, onPress: () => navigation.navigate('Search') },
    { key: 'nearestPort', icon: Sailboat, onPress: onGoToNearestPort },
    { key: 'addPoint', icon: MapPinPlus, onPress: onAddPoint },
  ] as const;

  return (
    <View style={[floatingStyles.surface, styles.toolbar]}>
      {tools.map(({ key, icon, onPress }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={t(`map.tools.${key}.name`)}
          onPress={onPress}
          style={({ pressed }) => [styles.tool, pressed && floatingStyles.pressed]}
        >
          <Icon glyph={icon} size={hasLabels ? 22 : 24} />
          {hasLabels && (
            <AppText
              variant="badge"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {t(`map.tools.${key}.label`)}
            </AppText>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flex: 1, flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs,
  },
  label: { fontSize: 13, lineHeight: 16 },
});
