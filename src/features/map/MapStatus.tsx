import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { GoToCard } from '../go-to/GoToCard';
import { OfflineBadge } from './OfflineBadge';

/** The guidance takes the offline badge's position, since both together cover too much map. */
export function MapStatus() {
  const destination = useStore(useRuntime().goToStore, (state) => state.destination);
  return destination === null ? <OfflineBadge /> : <GoToCard destination={destination} />;
}
