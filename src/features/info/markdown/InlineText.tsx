import type { MarkedToken, Token } from 'marked';
import { Fragment, useContext } from 'react';
import { Text } from 'react-native';

import { parseArticleLink } from '../../../../contracts/article';
import { FONTS } from '../../../ui/theme/typography';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLineBreaking } from '../../../ui/useLineBreaking';
import { OpenLinkContext } from './OpenLinkContext';
import { narrowTokens } from './tokens';

/** The content of an `AppText`. HTML and every other unsupported token render nothing. */
export function InlineText({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  const { markLineBreaks } = useLineBreaking();
  const openLink = useContext(OpenLinkContext);

  function renderToken(token: MarkedToken) {
    switch (token.type) {
      case 'text':
        // A line break in the source is a space, as in HTML.
        return token.tokens ? (
          <InlineText tokens={token.tokens} />
        ) : (
          markLineBreaks(token.text.replace(/\n/g, ' '))
        );
      case 'escape':
        return token.text;
      case 'br':
        return '\n';
      case 'paragraph':
        return <InlineText tokens={token.tokens} />;
      case 'strong':
      case 'em':
        return (
          <Text style={styles[token.type]}>
            <InlineText tokens={token.tokens} />
          </Text>
        );
      case 'link': {
        const link = parseArticleLink(token.href);
        const label = <InlineText tokens={token.tokens} />;
        return link === null ? (
          label
        ) : (
          <Text role="link" onPress={() => openLink(link)} style={styles.link}>
            {label}
          </Text>
        );
      }
      default:
        return null;
    }
  }

  return narrowTokens(tokens).map((token, index) => (
    <Fragment key={index}>{renderToken(token)}</Fragment>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  strong: { fontFamily: FONTS.bold },
  em: { fontFamily: FONTS.mediumItalic },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
