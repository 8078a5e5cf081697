import Anchor from 'lucide-react-native/icons/anchor';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FACILITIES, type Facility } from '../../../contracts/port';
import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/theme/metrics';
import { FACILITY_ICONS } from './facilityIcons';
import type { PortFilter } from './filterPorts';

interface PortFilterChipsProps {
  filter: PortFilter;
  onChange(filter: PortFilter): void;
}

export function PortFilterChips({ filter, onChange }: PortFilterChipsProps) {
  const { t } = useTranslation();

  function toggleFacility(facility: Facility) {
    const facilities = filter.facilities.includes(facility)
      ? filter.facilities.filter((selected) => selected !== facility)
      : [...filter.facilities, facility];
    onChange({ ...filter, facilities });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        icon={Anchor}
        label={t('ports.guestBerthsOnly')}
        isSelected={filter.isGuestBerthsOnly}
        onPress={() => onChange({ ...filter, isGuestBerthsOnly: !filter.isGuestBerthsOnly })}
      />
      {FACILITIES.map((facility) => (
        <Chip
          key={facility}
          role="checkbox"
          icon={FACILITY_ICONS[facility]}
          label={t(`ports.facility.${facility}`)}
          isSelected={filter.facilities.includes(facility)}
          onPress={() => toggleFacility(facility)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
