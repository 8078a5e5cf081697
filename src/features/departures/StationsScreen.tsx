import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen';
import { TwoPane } from '../../ui/TwoPane';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { sortByDistance } from '../guide/sortByDistance';
import { useCoarsePosition } from '../guide/useCoarsePosition';
import { foldText } from '../points/foldText';
import { StationDepartures } from './board/StationDepartures';
import { StationList } from './stations/StationList';

export default function StationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidePanel } = useLayout();
  const { stations } = usePack().content;
  const position = useCoarsePosition();
  const [query, setQuery] = useState('');
  const [selectedStationId, setSelectedStationId] = useState<string>();

  const allRows = useMemo(() => sortByDistance(stations, position), [stations, position]);
  const rows = allRows.filter(({ place }) => foldText(place.name).includes(foldText(query.trim())));
  const openDepartures = useCallback(
    (stationId: string) => navigation.navigate('StationDepartures', { stationId }),
    [navigation],
  );
  const station = stations.find(({ id }) => id === selectedStationId) ?? allRows[0]?.place;
  if (hasSidePanel && station !== undefined && station.id !== selectedStationId) {
    // The open station stays when the order changes.
    setSelectedStationId(station.id);
  }

  const list = (
    <StationList
      rows={rows}
      query={query}
      onChangeQuery={setQuery}
      selectedStationId={hasSidePanel ? selectedStationId : undefined}
      onSelect={hasSidePanel ? setSelectedStationId : openDepartures}
    />
  );
  const departures = station && (
    <StationDepartures key={station.id} station={station} presentation="pane" />
  );
  return (
    <Screen title={t('shell.drawer.Stations')} navigationButton="menu" fill="surface">
      {hasSidePanel ? <TwoPane side={list} main={departures} /> : list}
    </Screen>
  );
}
