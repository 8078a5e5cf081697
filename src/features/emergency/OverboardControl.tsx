import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { toLakeTime } from '../../../contracts/lakeTime';
import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePack } from '../content-pack/usePack';
import { useShowOnMap } from '../map/useShowOnMap';
import { CourseToMark } from './CourseToMark';
import type { OverboardMark } from './overboardStore';
import { PositionDetails } from './PositionDetails';

function MarkCard({ mark, onClear }: { mark: OverboardMark; onClear(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showOnMap = useShowOnMap();
  const [isConfirming, setIsConfirming] = useState(false);
  const { time } = toLakeTime(Date.parse(mark.markedAt), usePack().content.utcOffsets);
  const markedText = t('emergency.overboard.marked', {
    time,
    accuracy: Math.round(mark.accuracyM),
  });
  useAnnouncement(markedText);
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="title" color="dangerText">
          {t('emergency.overboard.title')}
        </AppText>
        <CourseToMark mark={mark} color="textPrimary" />
        <AppText variant="caption" color="textSecondary">
          {markedText}
        </AppText>
      </View>
      <PositionDetails position={mark} />
      <View style={styles.actions}>
        <Button
          variant="primary"
          label={t('common.showOnMap')}
          onPress={() => showOnMap(mark)}
          style={styles.action}
        />
        <Button
          label={t('emergency.overboard.clear')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('emergency.overboard.clearTitle')}
          message={t('emergency.overboard.clearMessage')}
          confirmLabel={t('emergency.overboard.confirmClear')}
          onConfirm={onClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** The "Person overboard" button, or the way back to the mark once it is set. */
export function OverboardControl() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { overboardStore } = useRuntime();
  const { mark, isWaitingForFix, hasSaveFailed } = useStore(overboardStore);
  if (mark !== null) {
    return (
      <>
        <MarkCard mark={mark} onClear={overboardStore.clearMark} />
        {hasSaveFailed && <Notice tone="warning" message={t('emergency.overboard.saveFailed')} />}
      </>
    );
  }
  if (isWaitingForFix) {
    // Cancel lies below the area of the button, where a double tap cannot reach it.
    return (
      <>
        <Notice
          tone="warning"
          title={t('emergency.overboard.waitingTitle')}
          message={t('emergency.overboard.waitingMessage')}
          isAnnounced
        />
        <Button variant="text" label={t('common.cancel')} onPress={overboardStore.clearMark} />
      </>
    );
  }
  return (
    <Button
      variant="destructive"
      icon={LifeBuoy}
      label={t('emergency.overboard.title')}
      onPress={overboardStore.markPosition}
      style={styles.markButton}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  markButton: { minHeight: 72, backgroundColor: colors.surface },
  card: { borderWidth: 2, borderColor: colors.dangerText },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
}));
