import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from './theme/useTheme';

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
