import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../ui/AppText';
import { createThemedStyles } from '../../ui/theme/useTheme';
import type { CameraController } from './cameraController';
import { calculateScaleBar } from './mapScale';

export function ScaleBar({ cameraController }: { cameraController: CameraController }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scaleBar = useStore(
    cameraController,
    useShallow(({ region }) => region && calculateScaleBar(region)),
  );
  if (scaleBar === null) {
    return null;
  }
  const { lengthM, widthDp } = scaleBar;
  const length = lengthM < 1_000 ? `${lengthM} m` : `${lengthM / 1_000} km`;
  return (
    <View accessible role="img" aria-label={t('map.scale', { length })}>
      <AppText variant="badge" style={styles.label}>
        {length}
      </AppText>
      <View style={[styles.bar, { width: widthDp }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginBottom: 2,
    paddingHorizontal: 6,
    borderRadius: 6,
    fontSize: 14,
    lineHeight: 18,
    backgroundColor: colors.surface,
  },
  bar: { height: 2, borderRadius: 1, backgroundColor: colors.textPrimary },
}));
