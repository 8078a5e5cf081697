import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addCalendarDays, toLakeTime } from '../../../../contracts/lakeTime';
import { POSTER_PATHS } from '../../../../contracts/posters';
import type { Station } from '../../../../contracts/station';
import { useFocusedWallTime } from '../../../app/useFocusedWallTime';
import { Button } from '../../../ui/Button';
import { SPACING } from '../../../ui/theme/metrics';
import { useLayout } from '../../../ui/useLayout';
import { usePack } from '../../content-pack/usePack';
import { GoToButton } from '../../go-to/GoToButton';
import { PosterLayout } from '../../guide/PosterLayout';
import { usePlaceSubtitle } from '../../guide/usePlaceSubtitle';
import { useShowOnMap } from '../../map/useShowOnMap';
import { COUNTDOWN_INTERVAL_MS } from '../departureTimes';
import type { StationReference } from '../journeys';
import { useDayTimetable } from '../useDayTimetable';
import { DateChips } from './DateChips';
import { DayBoard } from './DayBoard';
import { FreshnessNotice } from './FreshnessNotice';
import { LastBoat, LastBoatBack } from './LastBoat';

const DAY_COUNT = 8;
/** In a lower window, the poster would push the next boat off the screen. */
const MIN_HEIGHT_WITH_POSTER = { phone: 760, tablet: 1_000 };

interface StationDeparturesProps {
  station: Station;
  initialDestination?: StationReference;
  presentation: 'screen' | 'pane';
}

function useHasPoster(): boolean {
  const { height } = useWindowDimensions();
  const { isTablet, isLargeText } = useLayout();
  return !isLargeText && height >= MIN_HEIGHT_WITH_POSTER[isTablet ? 'tablet' : 'phone'];
}

export function StationDepartures(props: StationDeparturesProps) {
  const { station, initialDestination, presentation } = props;
  const { t } = useTranslation();
  const hasPoster = useHasPoster();
  const { isLandscapePhone, isLargeText } = useLayout();
  const showOnMap = useShowOnMap();
  const subtitle = usePlaceSubtitle(t('departures.station'), station);
  const nowMs = useFocusedWallTime(COUNTDOWN_INTERVAL_MS);
  const today = toLakeTime(nowMs, usePack().content.utcOffsets).date;
  const [pickedDate, setPickedDate] = useState(today);
  const [destination, setDestination] = useState(initialDestination ?? null);

  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  // At the lake's midnight the picked day can become the past.
  const date = dates.includes(pickedDate) ? pickedDate : today;
  const nextDate = dates[dates.indexOf(date) + 1];
  const originKey = station.transitStopKey;
  const timetable = useDayTimetable(originKey, date);
  const { departures } = timetable;
  const returnTimetable = useDayTimetable(destination?.stationKey ?? originKey, date, {
    isQueryEnabled: destination !== null,
  });

  const lastBoat = destination ? (
    <LastBoatBack
      originKey={originKey}
      destination={destination}
      returnTimetable={returnTimetable}
      nowMs={nowMs}
    />
  ) : (
    <LastBoat originKey={originKey} departures={departures} nowMs={nowMs} />
  );
  const footer = departures.length > 0 ? lastBoat : undefined;
  // Anything more above the board would push the next boat off the screen.
  const isFooterBelowBoard = isLandscapePhone || isLargeText;
  const mapButton = (
    <Button
      icon={MapIcon}
      label={t('departures.map')}
      accessibleName={t('common.showOnMap')}
      onPress={() => showOnMap(station)}
    />
  );
  return (
    <PosterLayout
      presentation={presentation}
      poster={hasPoster ? { path: POSTER_PATHS.station } : null}
      title={station.name}
      subtitle={subtitle}
      titleAction={!isLargeText && mapButton}
      footer={isFooterBelowBoard ? undefined : footer}
    >
      <View style={styles.board}>
        <DateChips dates={dates} selectedDate={date} onSelect={setPickedDate} />
        <FreshnessNotice timetable={timetable} />
        <DayBoard
          key={date}
          timetable={timetable}
          returnTimetable={destination && returnTimetable}
          originKey={originKey}
          nowMs={nowMs}
          isToday={date === today}
          destination={destination}
          onChangeDestination={setDestination}
          onShowNextDay={nextDate === undefined ? undefined : () => setPickedDate(nextDate)}
        />
      </View>
      {isFooterBelowBoard && footer}
      {isLargeText && mapButton}
      <GoToButton destination={{ name: station.name, lat: station.lat, lon: station.lon }} />
    </PosterLayout>
  );
}

const styles = StyleSheet.create({ board: { gap: SPACING.sm, marginTop: -SPACING.md } });
