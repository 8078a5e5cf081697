import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/theme/metrics';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useFloatingStyles } from '../map/useFloatingStyles';
import { CourseReadouts } from './CourseReadouts';
import type { Destination } from './goToStore';
import { LineWarning } from './LineWarning';

function Guidance({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const { goToStore, positionTracker } = useRuntime();
  const hasArrived = useStore(goToStore, (state) => state.hasArrived);
  const fix = useStore(positionTracker, (state) => (state.quality === 'good' ? state.fix : null));
  useAnnouncement(hasArrived ? t('goTo.arrived') : null);
  return (
    <View style={[useFloatingStyles().surface, styles.card]}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label" color="primary" numberOfLines={2}>
            {destination.name}
          </AppText>
          {hasArrived ? (
            <AppText variant="headline" color="successText">
              {t('goTo.arrived')}
            </AppText>
          ) : fix === null ? (
            <AppText color="textSecondary">{t('goTo.waitingForPosition')}</AppText>
          ) : (
            <CourseReadouts from={fix} to={destination} />
          )}
        </View>
        <IconButton icon={X} accessibleName={t('goTo.end')} onPress={goToStore.clearDestination} />
      </View>
      {fix !== null && !hasArrived && <LineWarning from={fix} to={destination} />}
    </View>
  );
}

/** The guidance to the destination, over the map. Null without a destination. */
export function GoToCard() {
  const destination = useStore(useRuntime().goToStore, (state) => state.destination);
  return destination && <Guidance destination={destination} />;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  header: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
});
