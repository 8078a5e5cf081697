import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '../../i18n/foldText';
import { Screen } from '../../ui/Screen';
import { TwoPane } from '../../ui/TwoPane';
import { useLayout } from '../../ui/useLayout';
import { usePaneSelection } from '../../ui/usePaneSelection';
import { usePack } from '../content-pack/usePack';
import { angliciseName } from '../guide/angliciseName';
import { sortByDistance } from '../guide/sortByDistance';
import { useCoarsePosition } from '../guide/useCoarsePosition';
import { StationDepartures } from './board/StationDepartures';
import { StationList } from './stations/StationList';

export default function StationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidePanel } = useLayout();
  const { stations } = usePack().content;
  const position = useCoarsePosition();
  const [query, setQuery] = useState('');

  const allRows = useMemo(() => sortByDistance(stations, position), [stations, position]);
  const rows = allRows.filter(({ place }) =>
    [place.name, angliciseName(place.name)].some((name) =>
      foldText(name).includes(foldText(query.trim())),
    ),
  );
  const openDepartures = useCallback(
    (stationId: string) => navigation.navigate('StationDepartures', { stationId }),
    [navigation],
  );
  const { selectedItem: station, selectItem } = usePaneSelection(
    allRows.map(({ place }) => place),
    openDepartures,
  );

  const list = (
    <StationList
      rows={rows}
      query={query}
      onChangeQuery={setQuery}
      selectedStationId={station?.id}
      onSelect={selectItem}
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
