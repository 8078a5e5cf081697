import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';
import { GoToButton } from '../go-to/GoToButton';
import type { Destination } from '../go-to/goToStore';
import { useShowOnMap } from '../map/useShowOnMap';

export function MapActions({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <View style={styles.row}>
      <Button
        variant="primary"
        icon={MapIcon}
        label={t('common.showOnMap')}
        onPress={() => showOnMap(destination)}
        style={styles.button}
      />
      <GoToButton destination={destination} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
