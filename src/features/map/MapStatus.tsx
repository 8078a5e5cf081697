import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { GoToCard } from '../go-to/GoToCard';
import { OfflineBadge } from './OfflineBadge';
import { useHasPersistentBanner } from './useBanner';
import { useMapLayout } from './useMapLayout';

/** Omits the offline badge where it and the guidance or a banner would cover too much map. */
export function MapStatus() {
  const destination = useStore(useRuntime().goToStore, (state) => state.destination);
  const hasPersistentBanner = useHasPersistentBanner();
  const { isCompact } = useMapLayout();
  if (destination !== null) {
    return <GoToCard destination={destination} />;
  }
  return isCompact && hasPersistentBanner ? null : <OfflineBadge />;
}
