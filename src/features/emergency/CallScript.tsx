import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';

const STEPS = ['where', 'what', 'people', 'craft', 'stay'] as const;

/** What to tell the dispatcher, in order. */
export function CallScript() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="badge" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText>{t(`emergency.script.${step}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.surfaceVariant,
  },
}));
