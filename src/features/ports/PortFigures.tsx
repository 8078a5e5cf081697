import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Port } from '../../../contracts/port';
import { AppText } from '../../ui/AppText';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useLayout } from '../../ui/useLayout';
import { UnconfirmedMark } from '../guide/UnconfirmedMark';
import { areGuestBerthsUnconfirmed } from './describePort';

interface FigureProps {
  label: string;
  /** Null is shown as "Unknown". */
  value: string | number | null;
  isUnconfirmed: boolean;
}

function Figure({ label, value, isUnconfirmed }: FigureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const valueText = String(value ?? t('common.unknown'));
  const spokenParts = [label, valueText, ...(isUnconfirmed ? [t('info.unconfirmed')] : [])];
  return (
    <View accessible aria-label={spokenParts.join(', ')} style={styles.cell}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText
          variant={value === null ? 'bodyStrong' : 'readoutMedium'}
          color={value === null ? 'textSecondary' : 'textPrimary'}
        >
          {valueText}
        </AppText>
      </View>
      {isUnconfirmed && <UnconfirmedMark />}
    </View>
  );
}

/** Moorings, guest berths and depth. */
export function PortFigures({ port }: { port: Port }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const guestAvailability =
    port.hasGuestBerths === null ? null : t(port.hasGuestBerths ? 'ports.yes' : 'ports.no');
  return (
    <View style={[styles.cells, !isLargeText && styles.row]}>
      <Figure
        label={t('ports.moorings')}
        value={port.mooringCount}
        isUnconfirmed={port.unconfirmedFields.includes('mooringCount')}
      />
      <Figure
        label={t('ports.guestBerths')}
        value={port.guestBerths ?? guestAvailability}
        isUnconfirmed={areGuestBerthsUnconfirmed(port)}
      />
      <Figure
        label={t('ports.depth')}
        value={port.depthM === null ? null : `${port.depthM.toFixed(1)} m`}
        isUnconfirmed={port.unconfirmedFields.includes('depthM')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  value: { minHeight: 44, justifyContent: 'center' },
}));
