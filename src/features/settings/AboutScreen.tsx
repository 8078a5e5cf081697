import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POSTER_PATHS } from '../../../contracts/posters';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { PackPicture } from '../content-pack/PackPicture';
import { usePack } from '../content-pack/usePack';
import licences from './licences.json';

const PRIVACY_TOPICS = ['position', 'network', 'crashes', 'google'] as const;

/** Inserts a zero-width space after each slash, so that URLs and package names wrap there. */
function insertBreakOpportunities(text: string): string {
  return text.replace(/\/(?=\w)/g, '/\u200b');
}

function Entry({ title, text }: { title: string; text: string }) {
  return (
    <View>
      <AppText variant="bodyStrong">{insertBreakOpportunities(title)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {insertBreakOpportunities(text)}
      </AppText>
    </View>
  );
}

export default function AboutScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLandscapePhone } = useLayout();
  const { credits } = usePack().content.lake;
  return (
    <Screen title={t('settings.about.title')} navigationButton="back">
      <ScrollColumn>
        <Card isPadded={false}>
          {!isLandscapePhone && <PackPicture path={POSTER_PATHS.lake} style={styles.poster} />}
          <View style={styles.introduction}>
            <AppText variant="title">{t('shell.appName')}</AppText>
            <AppText>{t('settings.about.disclaimer')}</AppText>
          </View>
        </Card>
        <Section title={t('settings.about.privacyTitle')}>
          <Card>
            {PRIVACY_TOPICS.map((topic) => (
              <Entry
                key={topic}
                title={t(`settings.about.privacy.${topic}.title`)}
                text={t(`settings.about.privacy.${topic}.text`)}
              />
            ))}
          </Card>
        </Section>
        <Section title={t('settings.about.creditsTitle')}>
          <Card>
            {credits.map(({ subject, publisher, dataDate }) => (
              <Entry
                key={subject.en}
                title={subject[language]}
                text={dataDate === null ? publisher : `${publisher} · ${dataDate}`}
              />
            ))}
            <Entry
              title={t('settings.about.hydrology.title')}
              text={t('settings.about.hydrology.text')}
            />
          </Card>
        </Section>
        <Section title={t('settings.about.licencesTitle')}>
          <Card>
            {licences.map(({ name, licence, copyright }) => (
              <Entry key={name} title={name} text={[licence, ...copyright].join(' · ')} />
            ))}
          </Card>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', aspectRatio: 9 / 4 },
  introduction: { gap: SPACING.xs, padding: SPACING.lg },
});
