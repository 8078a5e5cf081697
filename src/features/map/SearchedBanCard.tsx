import { type NavigationProp, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Zone } from '../../../contracts/zone';
import type { DrawerRoutes } from '../../app/routes';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme/metrics';
import { ZoneSample } from '../chart/ZoneSample';
import { useFloatingStyles } from './useFloatingStyles';
import { useMapLayout } from './useMapLayout';

/** Names the ban of another sport for as long as the map hatches it. */
export function SearchedBanCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation<NavigationProp<DrawerRoutes, 'Map'>>();
  const { isCompact } = useMapLayout();
  return (
    <View style={[useFloatingStyles().surface, styles.card]}>
      {!isCompact && <ZoneSample type={zone.type} />}
      <AppText variant="label" style={styles.name}>
        {zone.name[language]}
      </AppText>
      <IconButton
        icon={X}
        accessibleName={t('map.hideBan')}
        onPress={() => navigation.setParams({ focus: undefined })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  name: { flex: 1, paddingVertical: 6 },
});
