import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/useLayout';
import { GoToCard } from '../go-to/GoToCard';
import { OfflineBadge } from './OfflineBadge';
import { SearchedBanCard } from './SearchedBanCard';
import { useBanner } from './useBanner';
import { useMapLayout } from './useMapLayout';
import { useSearchedBan } from './useSearchedBan';

/** The cards, or else the offline badge. Where room is scarce, they give way to an alert. */
export function MapStatus() {
  const destination = useStore(useRuntime().goToStore, (state) => state.destination);
  const searchedBan = useSearchedBan();
  const bannerKind = useBanner();
  const { isCompact, panelPlacement } = useMapLayout();
  const isAlert = bannerKind === 'zone' || bannerKind === 'overboard';
  // Hidden and not unmounted, so that a screen reader does not announce the guidance again.
  const isHidden = isAlert && isCompact && panelPlacement === 'bottom';
  const hasTallBanner = useIsLargeText() && isCompact && bannerKind !== null;
  const hasBadge = destination === null && searchedBan === undefined && !hasTallBanner;
  return (
    <View style={[styles.status, isHidden && styles.hidden]}>
      {destination !== null && <GoToCard destination={destination} />}
      {searchedBan !== undefined && <SearchedBanCard zone={searchedBan} />}
      {hasBadge && <OfflineBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    pointerEvents: 'box-none',
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  hidden: { display: 'none' },
});
