import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../../contracts/source';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableRow } from '../../ui/PressableRow';
import { Section } from '../../ui/Section';
import { ROW_STYLE, SPACING } from '../../ui/theme/metrics';
import { formatSourceDate } from './formatSourceDate';
import { useOpenWebsite } from './useOpenWebsite';

function SourceText({ source }: { source: Source }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = formatSourceDate(source.date, language);
  const dateText = t(`info.sources.${source.dateKind}`, { date });
  return (
    <View style={styles.text}>
      <AppText variant="caption">{source.name[language]}</AppText>
      <AppText variant="caption" color="textSecondary">
        {source.isSecondary ? `${dateText} · ${t('info.sources.secondary')}` : dateText}
      </AppText>
    </View>
  );
}

export function SourceList({ sources }: { sources: readonly Source[] }) {
  const { t } = useTranslation();
  const { openWebsite, failureDialog } = useOpenWebsite();

  function renderSource(source: Source, index: number) {
    const { url } = source;
    return url === null ? (
      <View key={index} style={[ROW_STYLE, styles.row]}>
        <SourceText source={source} />
      </View>
    ) : (
      <PressableRow key={index} role="link" onPress={() => openWebsite(url)} style={styles.row}>
        <SourceText source={source} />
        <Icon glyph={ExternalLink} color="primary" size={18} />
      </PressableRow>
    );
  }

  return (
    <Section title={t('info.sources.title')}>
      <View>{sources.map(renderSource)}</View>
      {failureDialog}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
