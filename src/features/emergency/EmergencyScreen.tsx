import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { CallButton } from '../info/CallButton';
import { CallScript } from './CallScript';
import { OverboardControl } from './OverboardControl';
import { OwnPositionCard } from './OwnPositionCard';

const EMERGENCY_NUMBER = '112';

export default function EmergencyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidePanel, isTablet } = useLayout();
  const actions = (
    <View style={styles.actions}>
      <CallButton
        phoneNumber={EMERGENCY_NUMBER}
        label={t('emergency.call', { number: EMERGENCY_NUMBER })}
        isEmergency
      />
      <OverboardControl />
    </View>
  );
  const position = (
    <Section title={t('emergency.position.title')}>
      <OwnPositionCard />
    </Section>
  );
  const script = (
    <Section title={t('emergency.script.title')}>
      <CallScript />
      <Button
        variant="text"
        label={t('emergency.moreNumbers')}
        onPress={() => navigation.navigate('InfoSection', { section: 'contacts' })}
      />
    </Section>
  );

  return (
    <Screen title={t('emergency.title')} navigationButton="back">
      {hasSidePanel ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScrollColumn>
              {actions}
              {isTablet && position}
            </ScrollColumn>
          </View>
          <View style={styles.column}>
            <ScrollColumn>
              {!isTablet && position}
              {script}
            </ScrollColumn>
          </View>
        </View>
      ) : (
        <ScrollColumn>
          {actions}
          {position}
          {script}
        </ScrollColumn>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
