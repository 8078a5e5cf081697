import Check from 'lucide-react-native/icons/check';
import Signpost from 'lucide-react-native/icons/signpost';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '../../../../contracts/departures';
import { formatDuration } from '../../../i18n/formatDuration';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { SPACING } from '../../../ui/theme/metrics';
import { listDestinations, type StationReference } from '../journeys';

interface DestinationPickerProps {
  departures: Departure[];
  originKey: string;
  destination: StationReference | null;
  onChange(destination: StationReference | null): void;
}

export function DestinationPicker(props: DestinationPickerProps) {
  const { departures, originKey, destination, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderOption(option: StationReference | null, subtitle?: string) {
    const isSelected = option?.stationKey === destination?.stationKey;
    return (
      <Fragment key={option?.stationKey}>
        {option && <Divider />}
        <ListRow
          title={option?.stationName ?? t('departures.destination.all')}
          subtitle={subtitle}
          trailing={isSelected ? <Icon glyph={Check} color="primary" /> : null}
          isSelected={isSelected}
          onPress={() => {
            onChange(option);
            setIsOpen(false);
          }}
        />
      </Fragment>
    );
  }

  return (
    <>
      <Button
        variant={destination ? 'active' : 'secondary'}
        icon={Signpost}
        label={
          destination
            ? t('departures.destination.picked', { name: destination.stationName })
            : t('departures.destination.pick')
        }
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={t('departures.destination.pick')} onClose={() => setIsOpen(false)}>
          <View style={styles.options}>
            {renderOption(null)}
            {listDestinations(departures, originKey).map((option) =>
              renderOption(
                option,
                t('departures.destination.summary', {
                  count: option.boatCount,
                  duration: formatDuration(option.shortestTravelMinutes),
                }),
              ),
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  options: { marginHorizontal: -SPACING.lg },
});
