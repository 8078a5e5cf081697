import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { POSTER_PATHS } from '../../../contracts/posters';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { PackPicture } from '../content-pack/PackPicture';
import { useShowOnMap } from '../map/useShowOnMap';
import { GpxDialog } from './gpx/GpxDialog';
import { PointList } from './PointList';
import { PointListWithMap } from './PointListWithMap';
import { usePoints } from './usePoints';

function NoPoints({ onImport }: { onImport(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollColumn>
      <EmptyState
        illustration={
          <PackPicture path={POSTER_PATHS.anchorage} nightIcon={MapPin} style={styles.poster} />
        }
        title={t('points.list.empty')}
        message={t('points.list.emptyHint')}
      >
        <Button
          variant="primary"
          icon={MapIcon}
          label={t('points.list.openMap')}
          onPress={() => navigation.navigate('Home', { screen: 'Map' })}
        />
        <Button variant="text" label={t('points.gpx.title')} onPress={onImport} />
      </EmptyState>
    </ScrollColumn>
  );
}

export default function PointsScreen() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const showOnMap = useShowOnMap();
  const points = usePoints();
  const [isGpxDialogOpen, setIsGpxDialogOpen] = useState(false);
  const openGpxDialog = () => setIsGpxDialogOpen(true);
  const hasPoints = points.length > 0;

  return (
    <Screen
      title={t('shell.drawer.Points')}
      navigationButton="menu"
      fill="surface"
      actions={
        hasPoints && (
          <Button
            variant="text"
            label="GPX"
            icon={ArrowDownUp}
            accessibleName={t('points.gpx.title')}
            onPress={openGpxDialog}
          />
        )
      }
    >
      {!hasPoints && <NoPoints onImport={openGpxDialog} />}
      {hasPoints && isTablet && <PointListWithMap points={points} />}
      {hasPoints && !isTablet && <PointList points={points} onSelect={showOnMap} />}
      {isGpxDialogOpen && <GpxDialog onClose={() => setIsGpxDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: '100%',
    aspectRatio: 3 / 2,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
});
