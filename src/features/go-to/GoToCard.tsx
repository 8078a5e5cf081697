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

export function GoToCard({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const floatingStyles = useFloatingStyles();
  const { goToStore, positionTracker } = useRuntime();
  const hasArrived = useStore(goToStore, (state) => state.hasArrived);
  const fix = useStore(positionTracker, (state) => (state.quality === 'good' ? state.fix : null));
  const isGuiding = fix !== null && !hasArrived;
  useAnnouncement(
    hasArrived ? t('goTo.arrived') : t('goTo.actionWithName', { name: destination.name }),
  );

  return (
    <View style={[floatingStyles.surface, styles.card]}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label" color="primary" numberOfLines={2}>
            {destination.name}
          </AppText>
          {isGuiding ? (
            <CourseReadouts from={fix} to={destination} />
          ) : (
            <AppText variant="bodyStrong" color={hasArrived ? 'successText' : 'textSecondary'}>
              {t(hasArrived ? 'goTo.arrived' : 'goTo.waitingForPosition')}
            </AppText>
          )}
        </View>
        <IconButton icon={X} accessibleName={t('goTo.end')} onPress={goToStore.clearDestination} />
      </View>
      {isGuiding && <LineWarning from={fix} to={destination} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 6 },
});
