import { FlatList } from 'react-native';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Keeps a FlatList from updating itself 50 ms after its data changes, which happens outside
 * `act`. Jest has no layout, so that update never renders another row.
 */
export function suspendListBatching() {
  FlatList.defaultProps = { updateCellsBatchingPeriod: MAX_TIMEOUT_MS };
}
