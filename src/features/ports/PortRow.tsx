import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Port } from '../../../contracts/port';
import { formatDistance } from '../../i18n/formatDistance';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { PackPicture } from '../content-pack/PackPicture';
import { describeBerths } from './describePort';
import { FACILITY_ICONS } from './facilityIcons';

interface PortRowProps {
  port: Port;
  distanceM: number | null;
  isSelected: boolean;
  onSelect(portId: string): void;
}

function FacilityIcons({ port: { facilities, unconfirmedFacilities } }: { port: Port }) {
  const { t } = useTranslation();
  const names = facilities.map((facility) => {
    const text = t(`ports.facility.${facility}`);
    return unconfirmedFacilities.includes(facility) ? t('ports.row.unconfirmed', { text }) : text;
  });
  return (
    <View role="img" aria-label={names.join(', ')} style={styles.facilities}>
      {facilities.map((facility) => (
        <Icon key={facility} glyph={FACILITY_ICONS[facility]} color="primary" size={18} />
      ))}
      {unconfirmedFacilities.length > 0 && (
        <Icon glyph={CircleQuestionMark} color="warningText" size={18} />
      )}
    </View>
  );
}

export const PortRow = memo(function PortRowContent(props: PortRowProps) {
  const { port, distanceM, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { guests, moorings } = describeBerths(port, t);
  const summary = [
    distanceM === null ? undefined : formatDistance(distanceM),
    moorings ?? t(`ports.type.${port.type}`),
  ];
  return (
    <ListRow
      title={port.name}
      subtitle={summary.filter(Boolean).join(' · ')}
      leading={
        !isLargeText && (
          <PackPicture path={port.thumbnailPath} nightIcon={Sailboat} style={styles.thumbnail} />
        )
      }
      trailing={null}
      isSelected={isSelected}
      onPress={() => onSelect(port.id)}
    >
      <AppText variant="caption" color={port.hasGuestBerths ? 'textPrimary' : 'textSecondary'}>
        {guests}
      </AppText>
      {port.facilities.length > 0 && <FacilityIcons port={port} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, alignSelf: 'flex-start', borderRadius: RADIUS.chip },
  facilities: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
});
