import { useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONDITIONS_CREDIT, getDangerLevel } from '../../../contracts/conditions';
import { useFocusedWallTime } from '../../app/useFocusedWallTime';
import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { useOpenWebsite } from '../guide/useOpenWebsite';
import { ConditionsNotice } from './ConditionsNotice';
import { createConditionsQuery } from './conditionsQuery';
import { LevelScale } from './LevelScale';
import { isStale } from './measurementAge';
import { MeasurementCard } from './MeasurementCard';

const AGE_INTERVAL_MS = 60_000;

export default function ConditionsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, screenMargin } = useLayout();
  const { openWebsite, failureDialog } = useOpenWebsite();
  const nowMs = useFocusedWallTime(AGE_INTERVAL_MS);
  // The runtime refreshes this query, so the screen only observes it.
  const query = useQuery({ ...createConditionsQuery(useRuntime().services), enabled: false });
  const conditions = query.data?.value ?? null;
  const cardProps = { conditions, nowMs, style: hasSidePanel && styles.column };
  const levelScale = conditions && <LevelScale levelM={conditions.levelM} />;
  // Below the cards, a flood warning would be off the screen.
  const isFloodCurrent =
    conditions !== null &&
    getDangerLevel(conditions.levelM) > 1 &&
    !isStale(Date.parse(conditions.levelMeasuredAt), nowMs);
  return (
    <Screen title={t('shell.drawer.Conditions')} navigationButton="menu">
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: screenMargin, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <ConditionsNotice query={query} />
        {isFloodCurrent && levelScale}
        <View style={[styles.cards, hasSidePanel && styles.sideBySide]}>
          <MeasurementCard quantity="tempC" {...cardProps} />
          <MeasurementCard quantity="levelM" {...cardProps} />
        </View>
        {!isFloodCurrent && levelScale}
        <AppText variant="caption" color="textSecondary" style={styles.credit}>
          {t('conditions.credit', { publisher: CONDITIONS_CREDIT.text })}
        </AppText>
        <Button
          variant="text"
          icon={ExternalLink}
          label={t('conditions.openSource')}
          onPress={() => openWebsite(CONDITIONS_CREDIT.url)}
        />
        {failureDialog}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
  cards: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
  credit: { textAlign: 'center' },
});
