import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../app/routes';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { DetailFrame } from '../guide/DetailFrame';
import { MiniMap } from '../guide/MiniMap';
import { RemovedEntry } from '../guide/RemovedEntry';
import { StationDepartures } from './board/StationDepartures';

export default function StationDeparturesScreen({ route }: StackScreenProps<'StationDepartures'>) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { stations } = usePack().content;
  const station = stations.find(({ id }) => id === route.params.stationId);
  const destination = stations.find(({ id }) => id === route.params.destinationId);
  if (station === undefined) {
    return <RemovedEntry screenTitle={t('shell.drawer.Stations')} />;
  }
  return (
    <DetailFrame
      key={station.id}
      secondaryPane={isTablet && <MiniMap place={station} icon="station" />}
    >
      <StationDepartures
        station={station}
        initialDestination={
          destination && { stationKey: destination.transitStopKey, stationName: destination.name }
        }
        presentation="screen"
      />
    </DetailFrame>
  );
}
