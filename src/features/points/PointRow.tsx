import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { CATEGORY_ICONS } from './categoryIcons';
import type { UserPoint } from './userPoint';

interface PointRowProps {
  point: UserPoint;
  isSelected: boolean;
  onSelect(point: UserPoint): void;
}

function UnmemoizedPointRow({ point, isSelected, onSelect }: PointRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const createdDate = formatDate(point.createdAt, 'dayMonthYear', useLanguage());
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.summary}>
        <ListRow
          title={point.name}
          leading={<IconTile glyph={CATEGORY_ICONS[point.category]} />}
          trailing={null}
          isSelected={isSelected}
          onPress={() => onSelect(point)}
        >
          {point.note !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {point.note}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {t(`points.categories.${point.category}`)} · {createdDate}
          </AppText>
        </ListRow>
      </View>
      <IconButton
        icon={Pencil}
        accessibleName={t('points.list.edit', { name: point.name })}
        onPress={() => navigation.navigate('PointEditor', { pointId: point.id })}
      />
    </View>
  );
}

export const PointRow = memo(UnmemoizedPointRow);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  selected: { backgroundColor: colors.surfaceVariant },
  summary: { flex: 1 },
}));
