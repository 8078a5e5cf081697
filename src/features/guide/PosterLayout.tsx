import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/AppText';
import { READING_COLUMN_STYLE, SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { Poster, type PosterProps } from './Poster';
import { POSTER_BAR_HEIGHT, PosterBar } from './PosterBar';

const POSTER_HEIGHT = { landscapePhone: 140, phone: 236, tablet: 300 };

interface PosterLayoutProps {
  /** Null when the picture is shown elsewhere on the screen. */
  poster: Pick<PosterProps, 'path' | 'caption'> | null;
  title: string;
  subtitle: string;
  /** A button beside the title. */
  titleAction?: ReactNode;
  /**
   * `screen` adds the back button and keeps clear of the status bar. `pane` is for the detail
   * pane of a list screen, whose header already does both.
   */
  presentation: 'screen' | 'pane';
  /** Pinned to the bottom, or placed under the title where pinning would crowd the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A detail view: a poster, a title and scrolling content. The caller handles the side insets. */
export function PosterLayout(props: PosterLayoutProps) {
  const { title, subtitle, titleAction, presentation, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscapePhone, isLargeText, screenMargin } = useLayout();
  const { themeName } = useTheme();
  const [isScrolledUnderBar, setIsScrolledUnderBar] = useState(false);

  const poster = themeName === 'night' ? null : props.poster;
  const posterHeight =
    POSTER_HEIGHT[isTablet ? 'tablet' : isLandscapePhone ? 'landscapePhone' : 'phone'];
  const barHeight = presentation === 'screen' ? insets.top + POSTER_BAR_HEIGHT : 0;
  // In the Dark theme the status bar is opaque and would cover the top of the poster.
  const posterTop = presentation === 'screen' && themeName === 'dark' ? insets.top : 0;
  const barThreshold = poster === null ? 0 : posterHeight - barHeight;
  const isTitleBesideBackButton = presentation === 'screen' && isLandscapePhone && poster === null;
  const isFooterPinned = footer !== undefined && !isLandscapePhone && !isLargeText;
  const bottomPadding = Math.max(insets.bottom, SPACING.md);

  return (
    <View style={styles.container}>
      {presentation === 'screen' && <PosterBar title={title} isOpaque={isScrolledUnderBar} />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUnderBar(nativeEvent.contentOffset.y > barThreshold)
        }
        contentContainerStyle={{ paddingBottom: SPACING.xl + (isFooterPinned ? 0 : bottomPadding) }}
      >
        {poster ? (
          <Poster {...poster} style={{ height: posterHeight - posterTop, marginTop: posterTop }} />
        ) : (
          <View style={{ height: isTitleBesideBackButton ? insets.top : barHeight }} />
        )}
        <View style={[READING_COLUMN_STYLE, styles.content, { paddingHorizontal: screenMargin }]}>
          <View style={[styles.titleRow, isTitleBesideBackButton && styles.besideBackButton]}>
            <View style={[styles.titleText, isLargeText && styles.fullWidth]}>
              <AppText role="heading" variant={isLargeText ? 'title' : 'display'}>
                {title}
              </AppText>
              <AppText color="textSecondary">{subtitle}</AppText>
            </View>
            {titleAction}
          </View>
          {!isFooterPinned && footer}
          {children}
        </View>
      </ScrollView>
      {isFooterPinned && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <View style={[READING_COLUMN_STYLE, { paddingHorizontal: screenMargin }]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  content: { gap: SPACING.xl, paddingTop: SPACING.lg },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  titleText: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: SPACING.xs },
  besideBackButton: { paddingLeft: TOUCH_TARGET + SPACING.sm },
  fullWidth: { flexBasis: '100%' },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
