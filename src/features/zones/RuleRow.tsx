import Anchor from 'lucide-react-native/icons/anchor';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { SPACING } from '../../ui/theme/metrics';
import { explainRule, isProhibition, summarizeRule } from './describeRule';
import { LimitSign } from './LimitSign';
import type { Rule } from './rules';
import { SourceNote } from './SourceNote';

const SYMBOL_SIZE = 44;

const RULE_ICONS: Record<Exclude<Rule['kind'], `speed_limit${string}`>, IconGlyph> = {
  closed: Ban,
  no_riding: Ban,
  no_launching: Ban,
  launch_and_land_only: Route,
  no_registered_boats: Leaf,
  no_anchoring: Anchor,
  no_disturbance: Leaf,
  riding_not_started: Clock,
  riding_ended: Clock,
  riding_ends: Clock,
  guide_speed: Gauge,
};

function RuleSymbol({ rule }: { rule: Rule }) {
  if (rule.kind === 'speed_limit' || rule.kind === 'speed_limit_shortest_route') {
    return <LimitSign limitKmh={rule.zone.speedLimitKmh} size={SYMBOL_SIZE} />;
  }
  const color = isProhibition(rule) ? 'dangerText' : 'primary';
  return <IconTile glyph={RULE_ICONS[rule.kind]} color={color} />;
}

/** `isExplained` adds the rule's full text and source to its one line. */
export function RuleRow({ rule, isExplained }: { rule: Rule; isExplained: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, source } = explainRule(rule, t, language);
  const zone = 'zone' in rule ? rule.zone : null;
  return (
    <View style={styles.row}>
      <RuleSymbol rule={rule} />
      <View style={styles.text}>
        <AppText variant="headline" color={isProhibition(rule) ? 'dangerText' : 'textPrimary'}>
          {summarizeRule(rule, t)}
        </AppText>
        {isExplained && zone && (
          <AppText variant="label" color="textSecondary">
            {zone.name[language]}
          </AppText>
        )}
        {isExplained && <AppText>{text}</AppText>}
        {(isExplained || zone === null) && (
          <SourceNote source={source} isApproximate={zone?.isApproximate} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, minHeight: SYMBOL_SIZE, justifyContent: 'center', gap: SPACING.xs },
});
