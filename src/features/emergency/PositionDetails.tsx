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
    <View accessible>
      <AppText variant="caption" color="textSecondary">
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
  const description = describePosition(usePack().content, position, t);
  return (
    <View style={styles.details}>
      {description !== null && (
        <AppText selectable variant="title">
          {description}
        </AppText>
      )}
      <CoordinateRow label="WGS 84" value={formatWgs84(position)} />
      {description !== null && <CoordinateRow label="LV95" value={formatLv95(position)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
});
