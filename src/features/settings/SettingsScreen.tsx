import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { MAX_READING_WIDTH, SPACING } from '../../ui/theme/metrics';
import { LakeDataPanel } from '../content-pack/LakeDataPanel';
import { DeletePointsButton } from '../points/DeletePointsButton';
import { ThemeChoice } from './ThemeChoice';
import { useSetting } from './useSetting';

function UnitSection() {
  const { t } = useTranslation();
  const [unit, setUnit] = useSetting('primarySpeedUnit');
  return (
    <Section title={t('settings.units.title')}>
      <Card>
        <ChoiceChips
          accessibleName={t('settings.units.title')}
          options={[
            { value: 'kmh', label: t('settings.units.kmh') },
            { value: 'kn', label: t('settings.units.kn') },
          ]}
          selectedValue={unit}
          onSelect={setUnit}
        />
      </Card>
    </Section>
  );
}

function WarningSection() {
  const { t } = useTranslation();
  const [hasSound, setHasSound] = useSetting('warnSound');
  const [hasVibration, setHasVibration] = useSetting('warnVibrate');
  return (
    <Section title={t('settings.warnings.title')}>
      <Card>
        <SwitchRow label={t('settings.warnings.sound')} isOn={hasSound} onChange={setHasSound} />
        <SwitchRow
          label={t('settings.warnings.vibration')}
          isOn={hasVibration}
          onChange={setHasVibration}
        />
        <AppText variant="caption" color="textSecondary">
          {t('settings.warnings.hint')}
        </AppText>
      </Card>
    </Section>
  );
}

function AppearanceSections() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <>
      <Section title={t('settings.theme.title')}>
        <Card>
          <ThemeChoice />
          <AppText variant="caption" color="textSecondary">
            {t('settings.theme.hint')}
          </AppText>
        </Card>
      </Section>
      <Section title={t('settings.language.title')}>
        <Card>
          <ChoiceChips
            accessibleName={t('settings.language.title')}
            options={(['automatic', 'en', 'de'] as const).map((value) => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
            selectedValue={language}
            onSelect={setLanguage}
          />
        </Card>
      </Section>
    </>
  );
}

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSaveFailed = useStore(useRuntime().settingsStore, (state) => state.hasSaveFailed);
  return (
    <Screen title={t('shell.drawer.Settings')} navigationButton="menu">
      {hasSaveFailed && (
        <View style={styles.noticeRow}>
          <Notice
            tone="warning"
            message={t('settings.saveFailed')}
            isAnnounced
            style={styles.notice}
          />
        </View>
      )}
      <ScrollColumn>
        <UnitSection />
        <WarningSection />
        <AppearanceSections />
        <Section title={t('packUpdate.title')}>
          <Card>
            <LakeDataPanel />
          </Card>
        </Section>
        <Section title={t('shell.drawer.Points')}>
          <Card>
            <AppText variant="caption" color="textSecondary">
              {t('settings.pointsHint')}
            </AppText>
            <DeletePointsButton />
          </Card>
        </Section>
        <Card isPadded={false}>
          <ListRow
            title={t('settings.about.title')}
            subtitle={t('settings.about.summary')}
            leading={<IconTile glyph={Info} />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  noticeRow: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  notice: { width: '100%', maxWidth: MAX_READING_WIDTH },
});
