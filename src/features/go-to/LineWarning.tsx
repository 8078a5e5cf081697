import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LatLon } from '../../../contracts/common';
import { toLakeTime } from '../../../contracts/lakeTime';
import { useRuntime } from '../../app/useRuntime';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePack } from '../content-pack/usePack';
import { useSetting } from '../settings/useSetting';
import { findLineObstacles } from '../zones/findLineObstacles';

/** Says what lies on the straight line. Null if nothing is on record. */
export function LineWarning({ from, to }: { from: LatLon; to: LatLon }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { content } = usePack();
  const [activity] = useSetting('activity');
  const { date } = toLakeTime(useRuntime().services.clock.getWallTimeMs(), content.utcOffsets);
  const { crossesLand, closedAreas } = findLineObstacles(content, from, to, date, activity);
  const closedArea = closedAreas[0];
  let warning = crossesLand ? t('goTo.crossesLand') : null;
  if (closedArea !== undefined) {
    warning = crossesLand
      ? t('goTo.crossesLandAndClosedArea')
      : t('goTo.crossesClosedArea', { name: closedArea.name[language] });
  }
  useAnnouncement(warning);
  if (warning === null) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <Icon glyph={TriangleAlert} color="warningText" size={16} />
      <AppText variant="caption" color="warningText">
        {warning}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.warningSurface,
  },
}));
