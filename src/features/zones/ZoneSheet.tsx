import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '../../../contracts/common';
import { useFocusedWallTime } from '../../app/useFocusedWallTime';
import { calculateLakeArea, isInBounds } from '../../geo/bounds';
import { formatDistance } from '../../i18n/formatDistance';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { usePack } from '../content-pack/usePack';
import { getLakeIndex, locatePosition } from './lakeIndex';
import { calculateLakeMoment } from './lakeMoment';
import { RuleList } from './RuleList';
import { findRules } from './rules';
import { sortZones } from './sortZones';
import { useCraft } from './useCraft';
import { ZoneCard } from './ZoneCard';

const REFRESH_INTERVAL_MS = 30_000;

interface ZoneSheetProps {
  position: LatLon;
  onClose(): void;
  onAddPoint(): void;
}

/** What applies at any position: first to the user's activity now, then every zone there. */
export function ZoneSheet({ position, onClose, onAddPoint }: ZoneSheetProps) {
  const { t } = useTranslation();
  const { content } = usePack();
  const craft = useCraft();
  const moment = calculateLakeMoment(useFocusedWallTime(REFRESH_INTERVAL_MS), content);
  const { surface, shoreDistanceM, zones } = locatePosition(getLakeIndex(content), position);
  const isCovered = isInBounds(position, calculateLakeArea(content.lake.bounds));
  const addPointButton = isCovered && (
    <Button label={t('zones.sheet.addPoint')} icon={MapPinPlus} onPress={onAddPoint} />
  );

  if (surface === 'land') {
    const title = t(isCovered ? 'zones.situation.on_land' : 'zones.situation.outside_coverage');
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="neutral" message={t('zones.sheet.lakeOnly')} />
        {addPointButton}
      </Sheet>
    );
  }

  const title =
    surface === 'shore'
      ? t('zones.sheet.atShore')
      : t('zones.sheet.offShore', { distance: formatDistance(shoreDistanceM) });
  return (
    <Sheet title={title} onClose={onClose} maxHeight="62%">
      <RuleList rules={findRules(zones, craft, moment)} isExplained={false} />
      {zones.length > 0 && (
        <Section title={t('zones.sheet.zoneCount', { count: zones.length })}>
          {sortZones(zones, craft.activity, moment.date).map((zone) => (
            <ZoneCard key={zone.id} zone={zone} lakeDate={moment.date} />
          ))}
        </Section>
      )}
      {addPointButton}
      <AppText variant="caption" color="textSecondary">
        {t('zones.sheet.disclaimer')}
      </AppText>
    </Sheet>
  );
}
