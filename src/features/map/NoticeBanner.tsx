import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';

const TONES = {
  neutral: { content: 'textPrimary', fill: 'surfaceVariant' },
  warning: { content: 'warningText', fill: 'warningSurface' },
} as const;

interface NoticeBannerProps {
  tone: keyof typeof TONES;
  icon: IconGlyph;
  title: string;
  message?: string;
  action: { label: string; onPress(): void };
}

/** A strip at the top of the map's panel. Its button wraps below a long text. */
export function NoticeBanner({ tone, icon, title, message, action }: NoticeBannerProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { content, fill } = TONES[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={[styles.content, (isLargeText || message !== undefined) && styles.fullWidth]}>
        <Icon glyph={icon} color={content} size={28} />
        <View style={styles.text}>
          <AppText variant="headline" color={content}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={content}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      <Button
        variant="outlined"
        label={action.label}
        onPress={action.onPress}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  content: {
    flexGrow: 100,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1, gap: 2 },
  action: { flexGrow: 1 },
});
