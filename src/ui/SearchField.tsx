import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon glyph={Search} color="textSecondary" size={22} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          accessibleName={t('common.clearText')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minWidth: 0 },
}));
