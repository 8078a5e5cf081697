import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { SPACING } from '../../ui/theme/metrics';

export function IntroductionPoint({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <View style={styles.point}>
      <IconTile glyph={icon} />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
