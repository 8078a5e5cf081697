import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Port } from '../../../contracts/port';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { UnconfirmedMark } from '../guide/UnconfirmedMark';
import { FACILITY_ICONS } from './facilityIcons';

export function FacilityGrid({ port }: { port: Port }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <Section title={t('ports.facilities')}>
      {port.facilities.length === 0 ? (
        <AppText color="textSecondary">{t('common.unknown')}</AppText>
      ) : (
        <View style={styles.grid}>
          {port.facilities.map((facility) => (
            <View key={facility} accessible style={[styles.cell, isLargeText && styles.wideCell]}>
              <IconTile glyph={FACILITY_ICONS[facility]} />
              <View style={styles.label}>
                <AppText variant="bodyStrong">{t(`ports.facility.${facility}`)}</AppText>
                {port.unconfirmedFacilities.includes(facility) && <UnconfirmedMark />}
              </View>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: {
    width: '50%',
    minWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  wideCell: { width: '100%' },
  label: { flex: 1 },
});
