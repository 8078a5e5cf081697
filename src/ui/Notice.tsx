import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  neutral: { icon: Info, content: 'textPrimary', fill: 'surfaceVariant' },
  success: { icon: CircleCheck, content: 'successText', fill: 'surfaceVariant' },
  warning: { icon: TriangleAlert, content: 'warningText', fill: 'warningSurface' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconGlyph;
  action?: { label: string; onPress(): void };
  /** Set for the result of an action, which a screen reader should speak at once. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, title, message, icon, action, isAnnounced, style }: NoticeProps) {
  const { colors } = useTheme();
  const { icon: defaultIcon, content, fill } = TONES[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <View style={styles.content}>
        <Icon glyph={icon ?? defaultIcon} color={content} size={20} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" color={content}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="outlined" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.chip,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
  },
  text: { flex: 1 },
});
