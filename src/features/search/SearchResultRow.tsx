import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building-2';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Navigation from 'lucide-react-native/icons/navigation';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contracts/common';
import { formatDistance } from '../../i18n/formatDistance';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SquareButton } from '../../ui/SquareButton';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { useGoTo } from '../go-to/useGoTo';
import { PLACE_ICONS } from '../map/placeIcons';
import { useOpenPlace } from '../map/useOpenPlace';
import { useShowOnMap } from '../map/useShowOnMap';
import { useShowZoneOnMap } from '../map/useShowZoneOnMap';
import { calculateTargetDistanceM } from './listSuggestions';
import type { SearchTarget } from './searchEntries';

function getTargetIcon(target: SearchTarget): IconGlyph {
  switch (target.kind) {
    case 'town':
      return Building;
    case 'zone':
      return LandPlot;
    case 'article':
      return BookOpen;
    case 'conditions':
      return Thermometer;
    default:
      return PLACE_ICONS[target.icon];
  }
}

interface SearchResultRowProps {
  target: SearchTarget;
  /** The user's position, from which the distance is measured. */
  position: LatLon | null;
}

export function SearchResultRow({ target, position }: SearchResultRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const openPlace = useOpenPlace();
  const showOnMap = useShowOnMap();
  const showZoneOnMap = useShowZoneOnMap();
  const goTo = useGoTo();
  const kindLabel = t(
    target.kind === 'zone' ? `zones.type.${target.zone.type}` : `search.kinds.${target.kind}`,
  );
  const distanceM = calculateTargetDistanceM(target, position);

  function openTarget(): void {
    switch (target.kind) {
      case 'article':
        return navigation.navigate('Article', { articleId: target.id });
      case 'conditions':
        return navigation.navigate('Home', { screen: 'Conditions' }, { pop: true });
      case 'zone':
        return showZoneOnMap(target.zone);
      case 'town':
      case 'point':
        return showOnMap(target);
      default:
        return openPlace(target);
    }
  }

  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      <View style={styles.main}>
        <ListRow
          title={target.name}
          subtitle={distanceM === null ? kindLabel : `${kindLabel} · ${formatDistance(distanceM)}`}
          leading={!isLargeText && <IconTile glyph={getTargetIcon(target)} />}
          trailing={null}
          onPress={openTarget}
        />
      </View>
      {'lat' in target && (
        <SquareButton
          variant="filled"
          accessibleName={t('goTo.actionWithName', { name: target.name })}
          onPress={() => goTo(target)}
        >
          <Icon glyph={Navigation} color="primary" size={22} />
        </SquareButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  largeTextRow: { paddingRight: SPACING.xs },
  main: { flex: 1 },
});
