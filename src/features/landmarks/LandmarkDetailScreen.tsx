import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Landmark } from '../../../contracts/landmark';
import type { StackScreenProps } from '../../app/routes';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { useTheme } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { DetailFrame } from '../guide/DetailFrame';
import { formatPictureCaption } from '../guide/formatPictureCaption';
import { MapActions } from '../guide/MapActions';
import { MiniMap } from '../guide/MiniMap';
import { Poster } from '../guide/Poster';
import { PosterLayout } from '../guide/PosterLayout';
import { RemovedEntry } from '../guide/RemovedEntry';
import { SourceList } from '../guide/SourceList';
import { usePlaceSubtitle } from '../guide/usePlaceSubtitle';
import { BoatConnections } from './BoatConnections';

function LandmarkDetail({ landmark }: { landmark: Landmark }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, isTablet } = useLayout();
  const { themeName } = useTheme();
  const subtitle = usePlaceSubtitle(landmark.locality[language], landmark);
  const place = { name: landmark.name[language], lat: landmark.lat, lon: landmark.lon };
  const poster = {
    path: landmark.imagePath,
    caption: formatPictureCaption(landmark.photoCredit, t),
  };

  const hasPicture = themeName !== 'night';
  const secondaryPane = (
    <View style={[styles.fill, { marginTop: insets.top }]}>
      {hasPicture && <Poster {...poster} style={isTablet ? styles.wholePicture : styles.fill} />}
      {(isTablet || !hasPicture) && <MiniMap place={place} icon="landmark" />}
    </View>
  );
  return (
    <DetailFrame secondaryPane={secondaryPane}>
      <PosterLayout
        presentation="screen"
        poster={hasSidePanel ? null : poster}
        title={place.name}
        subtitle={subtitle}
        footer={<MapActions destination={place} />}
      >
        <AppText>{landmark.description[language]}</AppText>
        <BoatConnections landmark={landmark} />
        <SourceList sources={landmark.sources} />
      </PosterLayout>
    </DetailFrame>
  );
}

export default function LandmarkDetailScreen({ route }: StackScreenProps<'LandmarkDetail'>) {
  const { t } = useTranslation();
  const landmark = usePack().content.landmarks.find(({ id }) => id === route.params.landmarkId);
  return landmark === undefined ? (
    <RemovedEntry screenTitle={t('shell.drawer.Landmarks')} />
  ) : (
    <LandmarkDetail key={landmark.id} landmark={landmark} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, wholePicture: { aspectRatio: 3 / 2 } });
