import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { formatMegabytes, formatPackVersion } from './formatPack';
import { UpdateControls } from './update/UpdateControls';
import { usePack } from './usePack';

/** The installed pack, and the controls that update it. */
export function LakeDataPanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { packUpdater } = useRuntime();
  const { version, publishedAt, sizeBytes, content } = usePack();
  const { lastDate } = content.timetable;
  const formatDay = (isoText: string) => formatDate(isoText, 'dayMonthYear', language);
  return (
    <>
      <View accessible style={styles.summary}>
        <IconTile glyph={Database} />
        <View style={styles.text}>
          <AppText variant="headline">
            {t('packUpdate.version', { version: formatPackVersion(version) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('packUpdate.published', {
              date: formatDay(publishedAt),
              size: formatMegabytes(sizeBytes),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {lastDate === null
              ? t('common.sampleData')
              : t('packUpdate.timetableUntil', { date: formatDay(lastDate) })}
          </AppText>
        </View>
      </View>
      {packUpdater === null ? (
        <Notice tone="neutral" message={t('packUpdate.noBackend')} />
      ) : (
        <UpdateControls updater={packUpdater} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
