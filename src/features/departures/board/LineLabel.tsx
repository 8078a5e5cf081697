import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';

/** The line number in a frame, the pier, and `detail`. */
export function LineLabel({ departure, detail }: { departure: Departure; detail?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { line, pier } = departure;
  const parts = [pier && t('departures.pier', { pier }), detail];
  return (
    <View style={styles.row}>
      {line !== '' && (
        <View style={styles.frame}>
          <AppText
            variant="caption"
            color="textSecondary"
            aria-label={t('departures.line', { line })}
          >
            {line}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.detail}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  frame: { paddingHorizontal: 5, borderRadius: 5, borderWidth: 1, borderColor: colors.outline },
  detail: { flex: 1, paddingTop: 1 },
}));
