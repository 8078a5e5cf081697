import type { Tokens } from 'marked';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';
import { InlineText } from './InlineText';
import { getPlainText } from './tokens';

/** In characters. A longer row makes columns too narrow on a phone, so its table is stacked. */
const MAX_PHONE_ROW_LENGTH = 52;
/** In characters: the range within which a column's width follows its longest cell. */
const COLUMN_WEIGHT = { min: 7, max: 36 };

function getTextLength(cell: Tokens.TableCell | undefined): number {
  return getPlainText(cell?.tokens ?? []).length;
}

function calculateColumnWeight({ header, rows }: Tokens.Table, columnIndex: number): number {
  const lengths = [header, ...rows].map((row) => getTextLength(row[columnIndex]));
  return Math.min(COLUMN_WEIGHT.max, Math.max(COLUMN_WEIGHT.min, ...lengths));
}

function hasLongRow({ rows }: Tokens.Table): boolean {
  return rows.some(
    (row) => row.reduce((sum, cell) => sum + getTextLength(cell), 0) > MAX_PHONE_ROW_LENGTH,
  );
}

export function MarkdownTable({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  const { isTablet, isLargeText } = useLayout();
  const isStacked = isLargeText || (!isTablet && hasLongRow(table));
  const headings = table.header.map((cell) => getPlainText(cell.tokens));
  const columnStyles = table.align.map((align, columnIndex) =>
    isStacked
      ? null
      : { flex: calculateColumnWeight(table, columnIndex), textAlign: align ?? undefined },
  );
  const rowStyle = [styles.row, !isStacked && styles.columns];
  // With three stacked cells, their order alone no longer says which is which.
  const hasCellLabels = isStacked && headings.length > 2;

  return (
    <Card role="table" isPadded={false}>
      <View role="row" style={[rowStyle, styles.header]}>
        {(isStacked ? [headings.join(' · ')] : headings).map((heading, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="label"
            color="textSecondary"
            style={columnStyles[columnIndex]}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {table.rows.map((row, rowIndex) => (
        <View key={rowIndex} role="row" style={[rowStyle, styles.bodyRow]}>
          {row.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={columnIndex === 0 ? 'bodyStrong' : 'body'}
              color={isStacked && columnIndex > 0 ? 'textSecondary' : 'textPrimary'}
              style={columnStyles[columnIndex]}
            >
              {hasCellLabels && columnIndex > 0 && `${headings[columnIndex]}: `}
              <InlineText tokens={cell.tokens} />
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + 2 },
  columns: { flexDirection: 'row', gap: SPACING.md },
  header: { backgroundColor: colors.surfaceVariant },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
