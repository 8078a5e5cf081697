import { type ComponentRef, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { AppText } from '../../../ui/AppText';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';

interface DateChipsProps {
  /** Starts with today. */
  dates: string[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function DateChips({ dates, selectedDate, onSelect }: DateChipsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { screenMargin } = useLayout();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // "Next day" can select a chip that is off the screen.
  const isInSecondHalf = dates.indexOf(selectedDate) >= dates.length / 2;
  useEffect(() => {
    if (isInSecondHalf) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [isInSecondHalf]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('departures.day')}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -screenMargin }}
      contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
    >
      {dates.map((date, index) => {
        const isSelected = date === selectedDate;
        const weekday = index === 0 ? t('departures.today') : formatDate(date, 'weekday', language);
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${weekday}, ${formatDate(date, 'dayMonth', language)}`}
            onPress={() => onSelect(date)}
            style={({ pressed }) => [
              styles.chip,
              isSelected && styles.selected,
              pressed && PRESSED_STYLE,
            ]}
          >
            <AppText variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {weekday}
            </AppText>
            <AppText variant="badge" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {Number(date.slice(8))}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexGrow: 1, gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
