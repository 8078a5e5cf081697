import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contracts/common';
import { formatLv95, formatWgs84 } from '../../geo/formatCoordinates';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { usePack } from '../content-pack/usePack';
import { describePosition } from './describePosition';

function CoordinateRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable variant="headline" hasTabularDigits>
        {value}
      </AppText>
    </View>
  );
}

/** A position as it is read out to a dispatcher. Away from the lake, only WGS 84 applies. */
export function PositionDetails({ position }: { position: LatLon }) {
  const { t } = useTranslation();
  const words = describePosition(usePack().content, position, t);
  return (
    <View style={styles.details}>
      {words !== null && (
        <AppText selectable variant="title" style={styles.words}>
          {words}
        </AppText>
      )}
      <CoordinateRow label="WGS 84" value={formatWgs84(position)} />
      {words !== null && <CoordinateRow label="LV95" value={formatLv95(position)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
  words: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  label: { minWidth: 52 },
});
