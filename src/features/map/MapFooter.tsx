import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { usePack } from '../content-pack/usePack';
import type { CameraController } from './cameraController';
import { MapChip } from './MapChip';
import { ScaleBar } from './ScaleBar';
import { CONTROL_INSET } from './useMapLayout';

/** The scale bar, the sample mark and the data credits. Touches pass through them. */
export function MapFooter({ cameraController }: { cameraController: CameraController }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { credits, isSample } = usePack().content.lake;
  // The first credit is the shoreline's. The About screen lists them all.
  const publisher = credits[0]?.publisher;
  return (
    <View style={styles.footer}>
      <View style={styles.leading}>
        {isSample && <MapChip tone="warning" icon={FlaskConical} label={t('common.sampleData')} />}
        <ScaleBar cameraController={cameraController} />
      </View>
      {publisher && (
        <AppText variant="badge" color="textSecondary" style={styles.credits}>
          {t('map.credits', { publisher })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: CONTROL_INSET,
    paddingBottom: SPACING.sm,
  },
  leading: { alignItems: 'flex-start', gap: SPACING.xs },
  credits: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: 6,
    fontSize: 11,
    lineHeight: 15,
    backgroundColor: colors.surface,
  },
}));
