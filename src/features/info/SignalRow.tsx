import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Signal } from '../../../contracts/article';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { FlashOverlay } from './FlashOverlay';
import { SignalPicture } from './SignalPicture';

export function SignalRow({ signal, isFlashing }: { signal: Signal; isFlashing: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const { code, flashesPerMinute } = signal;
  return (
    <View accessible style={[styles.signal, !isLargeText && styles.row]}>
      <View style={styles.picture}>
        <SignalPicture signal={signal} size={80} />
        {isFlashing && flashesPerMinute !== null && (
          <FlashOverlay flashesPerMinute={flashesPerMinute} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="headline">{signal.name[language]}</AppText>
        {flashesPerMinute !== null && (
          <AppText variant="bodyStrong" color="warningText">
            {t('info.flashRate', { flashesPerMinute })}
          </AppText>
        )}
        <AppText color="textSecondary">{signal.meaning[language]}</AppText>
        {code !== null && (
          <AppText variant="caption" color="textSecondary">
            {code}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  signal: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row' },
  picture: { alignSelf: 'flex-start' },
  text: { flexShrink: 1, gap: 2 },
});
