import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme/metrics';

export function EmergencyCard({ onOpenContacts }: { onOpenContacts(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="dangerText">
          {t('info.emergency.title')}
        </AppText>
        <AppText color="textSecondary">{t('info.emergency.message')}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="emergency"
          icon={LifeBuoy}
          label={t('info.emergency.open')}
          onPress={() => navigation.navigate('Emergency')}
          style={styles.button}
        />
        <Button
          icon={Phone}
          label={t('info.emergency.allNumbers')}
          onPress={onOpenContacts}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
