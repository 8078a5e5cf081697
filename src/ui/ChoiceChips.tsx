import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { IconGlyph } from './Icon';
import { SPACING } from './theme/metrics';
import { useLayout } from './useLayout';

interface ChoiceChipsProps<Value> {
  accessibleName: string;
  options: readonly { value: Value; label: string; icon?: IconGlyph }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice, as chips that wrap. */
export function ChoiceChips<Value extends string>({
  accessibleName,
  options,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>) {
  // Four chips would wrap as three and one.
  const isGrid = !useLayout().isLargeText && options.length === 4;
  return (
    <View role="radiogroup" aria-label={accessibleName} style={styles.group}>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={icon}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.chip, isGrid && styles.gridChip]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1 },
  gridChip: { flexBasis: '40%', paddingHorizontal: SPACING.xs },
});
