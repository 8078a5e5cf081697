import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContext } from 'react';
import { Pressable } from 'react-native';

import type { ArticleLink } from '../../../../contracts/article';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { OpenLinkContext } from './OpenLinkContext';

const LINK_ICONS = { article: BookOpen, emergency: LifeBuoy, website: ExternalLink };

/** A link that is a paragraph of its own, with a full-size touch target. */
export function LinkRow({ link, label }: { link: ArticleLink; label: string }) {
  const styles = useStyles();
  const openLink = useContext(OpenLinkContext);
  const color = link.kind === 'emergency' ? 'dangerText' : 'primary';
  return (
    <Pressable
      role="link"
      onPress={() => openLink(link)}
      style={({ pressed }) => [styles.row, pressed && PRESSED_STYLE]}
    >
      <Icon glyph={LINK_ICONS[link.kind]} color={color} size={22} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      <Icon glyph={ChevronRight} color="outline" size={20} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
