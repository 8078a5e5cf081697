import type { Token, Tokens } from 'marked';
import { StyleSheet, View } from 'react-native';

import { parseArticleLink } from '../../../../contracts/article';
import { packPathSchema } from '../../../../contracts/common';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';
import { PackPicture } from '../../content-pack/PackPicture';
import { InlineText } from './InlineText';
import { LinkRow } from './LinkRow';
import { getPlainText, narrowTokens } from './tokens';

function Figure({ image }: { image: Tokens.Image }) {
  const { themeName } = useTheme();
  const { isLandscapePhone } = useLayout();
  const isInPack = packPathSchema.safeParse(image.href).success;
  return (
    <View style={[styles.figure, isLandscapePhone && styles.landscapeFigure]}>
      {isInPack && themeName !== 'night' && (
        <PackPicture path={image.href} style={styles.picture} />
      )}
      <AppText variant="caption" color="textSecondary">
        {image.text}
      </AppText>
    </View>
  );
}

/** A paragraph's text, followed by its images. */
export function MarkdownParagraph({ tokens }: { tokens: Token[] }) {
  const inlineTokens = narrowTokens(tokens);
  const [firstToken] = inlineTokens;
  const soleLink =
    inlineTokens.length === 1 && firstToken?.type === 'link' && parseArticleLink(firstToken.href);
  if (soleLink) {
    return <LinkRow link={soleLink} label={getPlainText(inlineTokens)} />;
  }
  const images = inlineTokens.filter((token) => token.type === 'image');
  return (
    <>
      {images.length < inlineTokens.length && (
        <AppText>
          <InlineText tokens={inlineTokens} />
        </AppText>
      )}
      {images.map((image, index) => (
        <Figure key={index} image={image} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm },
  landscapeFigure: { maxWidth: 400 },
  picture: { aspectRatio: 3 / 2, borderRadius: RADIUS.card },
});
