import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { Tokens } from 'marked';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableRow } from '../../../ui/PressableRow';
import { RowCard } from '../../../ui/RowCard';
import { SPACING } from '../../../ui/theme/metrics';
import { InlineText } from './InlineText';

/** The checked state is not stored, because the list applies again at each change of waters. */
export function Checklist({ items }: { items: Tokens.ListItem[] }) {
  const { t } = useTranslation();
  const [checkedFlags, setCheckedFlags] = useState(() =>
    items.map((item) => item.checked === true),
  );
  const checkedCount = checkedFlags.filter(Boolean).length;

  function toggleItem(itemIndex: number) {
    setCheckedFlags((flags) => flags.map((flag, index) => (index === itemIndex ? !flag : flag)));
  }

  return (
    <RowCard>
      {items.map((item, index) => (
        <PressableRow
          key={index}
          role="checkbox"
          aria-checked={checkedFlags[index]}
          onPress={() => toggleItem(index)}
          style={styles.item}
        >
          <Icon
            glyph={checkedFlags[index] ? SquareCheck : Square}
            color={checkedFlags[index] ? 'successText' : 'outline'}
            size={26}
          />
          <AppText color={checkedFlags[index] ? 'textSecondary' : 'textPrimary'}>
            <InlineText tokens={item.tokens} />
          </AppText>
        </PressableRow>
      ))}
      <AppText
        variant="label"
        color={checkedCount === items.length ? 'successText' : 'textSecondary'}
        hasTabularDigits
        style={styles.progress}
      >
        {t('info.checklistProgress', { checkedCount, itemCount: items.length })}
      </AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  progress: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
