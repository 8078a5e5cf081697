import { useState } from 'react';

import { useLayout } from './useLayout';

interface PaneSelection<Item> {
  /** The item in the detail pane. Undefined in a layout without that pane. */
  selectedItem: Item | undefined;
  selectItem(id: string): void;
}

/** The selection of a list beside a `TwoPane` detail. Narrow layouts call `openDetailScreen`. */
export function usePaneSelection<Item extends { id: string }>(
  items: readonly Item[],
  openDetailScreen: (id: string) => void,
): PaneSelection<Item> {
  const { hasSidePanel } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();
  if (!hasSidePanel) {
    return { selectedItem: undefined, selectItem: openDetailScreen };
  }
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  if (selectedItem !== undefined && selectedItem.id !== selectedId) {
    // The first item is only the default: the pane must not follow when the order changes.
    setSelectedId(selectedItem.id);
  }
  return { selectedItem, selectItem: setSelectedId };
}
