import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ScrollColumn } from '../ui/ScrollColumn';
import { createThemedStyles } from '../ui/theme/useTheme';

interface RecoveryScreenProps {
  cause: 'render' | 'pack' | 'database';
  onRetry(): void;
  /** Offered only when the database is the cause. */
  onStartEmpty?(): void;
}

export function RecoveryScreen({ cause, onRetry, onStartEmpty }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScrollColumn>
        <EmptyState
          icon={LifeBuoy}
          title={t(`shell.recovery.${cause}.title`)}
          message={t(`shell.recovery.${cause}.message`)}
        >
          <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
          {cause === 'database' && (
            <Button
              variant="text"
              label={t('shell.recovery.startEmpty')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </EmptyState>
      </ScrollColumn>
      {isConfirming && onStartEmpty && (
        <ConfirmDialog
          title={t('shell.recovery.confirmTitle')}
          message={t('shell.recovery.confirmMessage')}
          confirmLabel={t('shell.recovery.confirmLabel')}
          onConfirm={onStartEmpty}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
