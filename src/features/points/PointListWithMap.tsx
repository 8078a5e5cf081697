import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme/metrics';
import { TwoPane } from '../../ui/TwoPane';
import { LakeMap } from '../chart/LakeMap';
import { GoToButton } from '../go-to/GoToButton';
import { useShowOnMap } from '../map/useShowOnMap';
import { PointList } from './PointList';
import { useCenteredCamera } from './useCenteredCamera';
import type { UserPoint } from './userPoint';

function PointMap({ point }: { point: UserPoint }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showOnMap = useShowOnMap();
  const camera = useCenteredCamera(point);
  const markers = useMemo(() => {
    const { id, lat, lon, category, name } = point;
    return [{ key: id, lat, lon, icon: category, label: name }];
  }, [point]);
  return (
    <View style={styles.pane}>
      <LakeMap {...camera} markers={markers} />
      <Card style={[styles.actions, { bottom: insets.bottom + SPACING.lg }]}>
        <Button
          variant="primary"
          icon={MapIcon}
          label={t('common.showOnMap')}
          onPress={() => showOnMap(point)}
        />
        <GoToButton destination={point} />
      </Card>
    </View>
  );
}

/** The tablet layout: a tap on a row centres the map beside the list. */
export function PointListWithMap({ points }: { points: readonly UserPoint[] }) {
  const [tappedPoint, setTappedPoint] = useState<UserPoint | null>(null);
  const selectedPoint = points.find(({ id }) => id === tappedPoint?.id) ?? points[0];
  return (
    <TwoPane
      side={<PointList points={points} selectedId={selectedPoint?.id} onSelect={setTappedPoint} />}
      main={selectedPoint && <PointMap point={selectedPoint} />}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  actions: {
    position: 'absolute',
    right: SPACING.lg,
    maxWidth: '90%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});
