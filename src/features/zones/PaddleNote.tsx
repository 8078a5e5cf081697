import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { SPACING } from '../../ui/theme/metrics';
import { SourceNote } from './SourceNote';

const LEGAL_SOURCE = 'BSV Art. 42, 53(3), 134, 134a';

/** The rules that depend on the kind of paddle craft and its gear, which the app does not know. */
export function PaddleNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconTile glyph={LifeBuoy} />
      <View style={styles.text}>
        <AppText variant="headline">{t('zones.paddleNote.title')}</AppText>
        <AppText>{t('zones.paddleNote.text')}</AppText>
        <SourceNote source={LEGAL_SOURCE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
