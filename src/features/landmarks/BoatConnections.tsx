import { useNavigation } from '@react-navigation/native';
import Ship from 'lucide-react-native/icons/ship';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import type { Landmark } from '../../../contracts/landmark';
import { findNearest } from '../../geo/findNearest';
import { calculateDistanceM } from '../../geo/sphere';
import { formatDistance } from '../../i18n/formatDistance';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowCard } from '../../ui/RowCard';
import { Section } from '../../ui/Section';
import { usePack } from '../content-pack/usePack';
import { LUCERNE_STATION_KEY } from '../departures/journeys';

/** Further away, the nearest station is often not the one from which the landmark is reached. */
const MAX_STATION_DISTANCE_M = 800;

/** Links to the nearest station that has a timetable, and to the boats from Lucerne to it. */
export function BoatConnections({ landmark }: { landmark: Landmark }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stations, timetable } = usePack().content;
  const served = stations.filter(({ transitStopKey }) => transitStopKey in timetable.stationNames);
  const lucerne = served.find(({ transitStopKey }) => transitStopKey === LUCERNE_STATION_KEY);
  const station = findNearest(landmark, served);
  if (station === null || calculateDistanceM(landmark, station) > MAX_STATION_DISTANCE_M) {
    return null;
  }
  const distance = formatDistance(calculateDistanceM(landmark, station));
  return (
    <Section title={t('landmarks.byBoat')}>
      <RowCard>
        <ListRow
          leading={<IconTile glyph={Ship} />}
          title={station.name}
          subtitle={t('landmarks.nearestStation', { distance })}
          onPress={() => navigation.navigate('StationDepartures', { stationId: station.id })}
        />
        {lucerne !== undefined && lucerne !== station && (
          <ListRow
            leading={<IconTile glyph={Signpost} />}
            title={t('landmarks.boatsFromLucerne')}
            subtitle={t('landmarks.boatsFromLucerneSummary')}
            onPress={() =>
              navigation.navigate('StationDepartures', {
                stationId: lucerne.id,
                destinationId: station.id,
              })
            }
          />
        )}
      </RowCard>
    </Section>
  );
}
