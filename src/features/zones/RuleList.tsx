import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { describeCraft, isAdvisory, summarizeAbsenceOfRules } from './describeRule';
import { PaddleNote } from './PaddleNote';
import { RuleRow } from './RuleRow';
import type { Rule } from './rules';
import { useCraft } from './useCraft';

/** The rules for the user's activity at one position, now. */
export function RuleList({ rules, isExplained }: { rules: Rule[]; isExplained: boolean }) {
  const { t } = useTranslation();
  const craft = useCraft();
  // Without their explanations, two rules of one kind would read the same.
  const shownRules = isExplained
    ? rules
    : rules.filter(({ kind }, index) => kind !== rules[index - 1]?.kind);
  return (
    <Section title={t('zones.sheet.forCraft', { craft: describeCraft(craft, t) })}>
      <View style={isExplained ? styles.explainedRules : styles.rules}>
        {rules.every(isAdvisory) && (
          <View style={styles.absence}>
            <IconTile glyph={Info} />
            <AppText variant="headline">{summarizeAbsenceOfRules(craft, t)}</AppText>
          </View>
        )}
        {shownRules.map((rule) => (
          <RuleRow
            key={'zone' in rule ? rule.zone.id : rule.kind}
            rule={rule}
            isExplained={isExplained}
          />
        ))}
        {craft.activity === 'paddle' && <PaddleNote />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.sm },
  explainedRules: { gap: SPACING.xl },
  absence: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
