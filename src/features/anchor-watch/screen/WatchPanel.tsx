import BellRing from 'lucide-react-native/icons/bell-ring';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useRuntime } from '../../../app/useRuntime';
import { calculateDistanceM } from '../../../geo/sphere';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';
import { HoldToStopButton } from '../HoldToStopButton';
import { ControlPair } from './ControlPair';
import { RadiusControl } from './RadiusControl';
import { ReadinessList } from './ReadinessList';
import { ReadinessSummary } from './ReadinessSummary';
import type { ScreenModel } from './ScreenModel';
import { useArmingBlockReason } from './useArmingBlockReason';
import { WatchNotices } from './WatchNotices';
import { WatchReadouts } from './WatchReadouts';

const MIN_WIDTH_FOR_TWO_ACTIONS = 360;
/** In a narrower panel, the icon makes the label "Use my position" wrap. */
const MIN_WIDTH_FOR_POSITION_ICON = 390;

/** The readouts and controls scroll. The main action stays in view. */
export function WatchPanel({ watch, checks, editor, arming, setSheet }: ScreenModel) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { anchorWatch } = useRuntime();
  const { hasSidePanel, isLargeText, isTablet, sidePanelWidth } = useLayout();
  const { width } = useWindowDimensions();
  const blockReason = useArmingBlockReason(watch);
  const { center, radiusM } = editor;
  const { usableFix, isArming } = watch;
  const isOff = watch.state === 'off';
  const panelWidth = hasSidePanel ? sidePanelWidth : width;
  const isCompact = isLargeText || panelWidth < MIN_WIDTH_FOR_TWO_ACTIONS;
  const isTestPinned = !isOff && !isCompact;
  const testButton = (
    <Button icon={BellRing} label={t('anchor.test.start')} onPress={anchorWatch.startAlarmTest} />
  );

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        {blockReason && <Notice tone="warning" message={t(`anchor.armBlocked.${blockReason}`)} />}
        <WatchNotices watch={watch} />
        <WatchReadouts
          watch={watch}
          distanceM={center && usableFix && calculateDistanceM(center, usableFix)}
          radiusM={radiusM}
        />
        <View style={[styles.controls, isTablet && styles.tabletControls]}>
          <RadiusControl radiusM={radiusM} onChange={anchorWatch.setRadius} />
          {!isTablet && (
            <ReadinessSummary
              checks={checks}
              device={watch.device}
              isCompact={isCompact}
              onPress={() => setSheet('readiness')}
            />
          )}
          {isOff && blockReason === null && (
            <ControlPair>
              <Button
                icon={panelWidth < MIN_WIDTH_FOR_POSITION_ICON ? undefined : LocateFixed}
                label={t('anchor.useMyPosition')}
                isDisabled={usableFix === null}
                onPress={() => editor.moveAnchor(usableFix)}
              />
              {testButton}
            </ControlPair>
          )}
          {!isOff && !isTestPinned && testButton}
          {isTablet && (
            <ReadinessList
              checks={checks}
              device={watch.device}
              onTestAlarm={anchorWatch.startAlarmTest}
            />
          )}
        </View>
      </ScrollView>
      <View style={[styles.actions, (isCompact || isTablet) && styles.separated]}>
        {isOff && (
          <Button
            variant="primary"
            icon={ShieldCheck}
            label={t(isArming ? 'anchor.status.arming' : 'anchor.arm')}
            isDisabled={blockReason !== null || isArming}
            onPress={arming.startArming}
          />
        )}
        {isTestPinned && (
          <ControlPair>
            {testButton}
            <HoldToStopButton />
          </ControlPair>
        )}
        {!isOff && !isTestPinned && <HoldToStopButton />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  compactContent: { paddingTop: SPACING.sm },
  controls: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
  tabletControls: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  actions: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  separated: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
