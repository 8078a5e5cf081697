import type { MarkedToken, Token } from 'marked';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { ArticleLink } from '../../../../contracts/article';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { Checklist } from './Checklist';
import { InlineText } from './InlineText';
import { MarkdownList } from './MarkdownList';
import { MarkdownParagraph } from './MarkdownParagraph';
import { MarkdownTable } from './MarkdownTable';
import { OpenLinkContext } from './OpenLinkContext';
import { narrowTokens, parseMarkdown } from './tokens';

function renderBlocks(tokens: Token[]) {
  return narrowTokens(tokens).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <AppText
          role="heading"
          variant={token.depth <= 2 ? 'title' : 'headline'}
          style={styles.heading}
        >
          <InlineText tokens={token.tokens} />
        </AppText>
      );
    case 'paragraph':
    case 'text':
      return <MarkdownParagraph tokens={token.tokens ?? [token]} />;
    case 'list':
      return token.items.every((item) => item.task) ? (
        <Checklist items={token.items} />
      ) : (
        <MarkdownList list={token} renderBlocks={renderBlocks} />
      );
    case 'table':
      return <MarkdownTable table={token} />;
    case 'blockquote':
      return <View style={styles.aside}>{renderBlocks(token.tokens)}</View>;
    default:
      // HTML never renders, even if a downloaded pack holds some.
      return null;
  }
}

interface MarkdownProps {
  markdownText: string;
  onOpenLink(link: ArticleLink): void;
}

export function Markdown({ markdownText, onOpenLink }: MarkdownProps) {
  const styles = useStyles();
  const blocks = useMemo(() => renderBlocks(parseMarkdown(markdownText)), [markdownText]);
  return (
    <OpenLinkContext value={onOpenLink}>
      <View key={markdownText} style={styles.blocks}>
        {blocks}
      </View>
    </OpenLinkContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.md },
  heading: { marginTop: SPACING.lg },
  aside: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
