import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableRow } from '../../ui/PressableRow';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { ACTIVITY_ICONS } from './activityIcons';
import {
  describeCraft,
  isProhibition,
  summarizeAbsenceOfRules,
  summarizeRule,
} from './describeRule';
import { RulesSheet } from './RulesSheet';
import { useCraft } from './useCraft';
import { useRulesHere } from './useRulesHere';

/** The activity and the strictest rule at the user's position. A press lists every rule. */
export function RulesLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const craft = useCraft();
  const { isLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, rules } = useRulesHere();

  const rule = rules?.[0];
  const fallback = rules === null ? t('zones.tapForRules') : summarizeAbsenceOfRules(craft, t);
  const summary = rule ? summarizeRule(rule, t) : fallback;
  const heading = `${describeCraft(craft, t)} · ${title}`;
  return (
    <>
      <PressableRow
        role="button"
        aria-label={`${heading}: ${summary}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Icon glyph={ACTIVITY_ICONS[craft.activity]} color="primary" size={28} />
        <View style={styles.text}>
          {!isLargeText && (
            <AppText variant="caption" color="textSecondary">
              {heading}
            </AppText>
          )}
          <AppText
            variant={isLargeText ? 'label' : 'bodyStrong'}
            color={rule && isProhibition(rule) ? 'dangerText' : 'textPrimary'}
            style={!isLargeText && styles.summary}
          >
            {summary}
          </AppText>
        </View>
        <Icon glyph={ChevronRight} color="outline" size={20} />
      </PressableRow>
      {isSheetOpen && <RulesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1 },
  summary: { lineHeight: 21 },
}));
