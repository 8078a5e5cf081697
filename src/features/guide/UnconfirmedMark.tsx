import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/metrics';

export function UnconfirmedMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon glyph={CircleQuestionMark} color="warningText" size={14} />
      <AppText variant="caption" color="warningText">
        {t('info.unconfirmed')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
