import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContext } from 'react';

import type { ArticleLink } from '../../../../contracts/article';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableRow } from '../../../ui/PressableRow';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { OpenLinkContext } from './OpenLinkContext';

const LINK_ICONS = { article: BookOpen, emergency: LifeBuoy, website: ExternalLink };

/** A link that is a paragraph of its own, with a full-size touch target. */
export function LinkRow({ link, label }: { link: ArticleLink; label: string }) {
  const styles = useStyles();
  const openLink = useContext(OpenLinkContext);
  const color = link.kind === 'emergency' ? 'dangerText' : 'primary';
  return (
    <PressableRow role="link" onPress={() => openLink(link)} style={styles.row}>
      <Icon glyph={LINK_ICONS[link.kind]} color={color} size={22} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      <Icon glyph={ChevronRight} color="outline" size={20} />
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
