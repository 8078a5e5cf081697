import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Season, Sport, Zone } from '../../../contracts/zone';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { ZoneSample } from '../chart/ZoneSample';
import { ACTIVITY_ICONS } from './activityIcons';
import { LimitSign } from './LimitSign';
import { isInSeason } from './season';
import { SourceNote } from './SourceNote';

/** Any leap year makes every `MM-DD` a valid date. */
const LEAP_YEAR = 2000;

function BannedSports({ sports, isPartial }: { sports: Sport[]; isPartial: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.sports}>
      <AppText variant="label" color="textSecondary">
        {t(isPartial ? 'zones.sheet.restricted' : 'zones.sheet.banned')}
      </AppText>
      {sports.map((sport) => (
        <View key={sport} style={styles.sport}>
          <Icon glyph={ACTIVITY_ICONS[sport]} color="zoneSportBan" size={20} />
          <AppText variant="label">{t(`zones.sport.${sport}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

function SeasonNote({ season, lakeDate }: { season: Season; lakeDate: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDay = (day: string) => formatDate(`${LEAP_YEAR}-${day}`, 'dayMonth', language);
  const days = { first: formatDay(season.firstDay), last: formatDay(season.lastDay) };
  const isActive = isInSeason({ season }, lakeDate);
  return (
    <AppText variant="label" color={isActive ? 'textPrimary' : 'textSecondary'}>
      {t(isActive ? 'zones.sheet.inSeason' : 'zones.sheet.outOfSeason', days)}
    </AppText>
  );
}

export function ZoneCard({ zone, lakeDate }: { zone: Zone; lakeDate: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Card>
      <View style={styles.header}>
        <ZoneSample type={zone.type} />
        <View style={styles.names}>
          <AppText variant="caption" color="textSecondary">
            {t(`zones.type.${zone.type}`)}
          </AppText>
          <AppText role="heading" variant="headline">
            {zone.name[language]}
          </AppText>
        </View>
        {zone.speedLimitKmh !== null && <LimitSign limitKmh={zone.speedLimitKmh} size={44} />}
      </View>
      {zone.bannedSports.length > 0 && (
        <BannedSports sports={zone.bannedSports} isPartial={zone.restriction !== 'no_riding'} />
      )}
      <AppText>{zone.ruleText[language]}</AppText>
      <View style={styles.notes}>
        {zone.season && <SeasonNote season={zone.season} lakeDate={lakeDate} />}
        <SourceNote source={zone.legalSource} isApproximate={zone.isApproximate} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  sports: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  sport: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceVariant,
  },
  notes: { gap: SPACING.xs },
}));
