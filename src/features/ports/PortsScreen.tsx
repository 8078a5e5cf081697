import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { POSTER_PATHS } from '../../../contracts/posters';
import { Screen } from '../../ui/Screen';
import { TwoPane } from '../../ui/TwoPane';
import { useLayout } from '../../ui/useLayout';
import { usePaneSelection } from '../../ui/usePaneSelection';
import { PackPicture } from '../content-pack/PackPicture';
import { usePack } from '../content-pack/usePack';
import { sortByDistance } from '../guide/sortByDistance';
import { useCoarsePosition } from '../guide/useCoarsePosition';
import { EMPTY_PORT_FILTER, filterPorts } from './filterPorts';
import { PortDetail } from './PortDetail';
import { PortList } from './PortList';

export default function PortsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidePanel } = useLayout();
  const { ports } = usePack().content;
  const position = useCoarsePosition();
  const [filter, setFilter] = useState(EMPTY_PORT_FILTER);

  const rows = useMemo(
    () => sortByDistance(filterPorts(ports, filter), position),
    [ports, filter, position],
  );
  const openDetail = useCallback(
    (portId: string) => navigation.navigate('PortDetail', { portId }),
    [navigation],
  );
  const { selectedItem: selectedPort, selectItem } = usePaneSelection(
    rows.map(({ place }) => place),
    openDetail,
  );

  const list = (
    <PortList
      rows={rows}
      filter={filter}
      onChangeFilter={setFilter}
      selectedPortId={selectedPort?.id}
      onSelect={selectItem}
    />
  );
  const detail = selectedPort ? (
    <PortDetail key={selectedPort.id} port={selectedPort} presentation="pane" />
  ) : (
    <PackPicture path={POSTER_PATHS.anchorage} style={StyleSheet.absoluteFill} />
  );
  return (
    <Screen title={t('shell.drawer.Ports')} navigationButton="menu" fill="surface">
      {hasSidePanel ? <TwoPane side={list} main={detail} /> : list}
    </Screen>
  );
}
