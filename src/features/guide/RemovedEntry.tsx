import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollColumn } from '../../ui/ScrollColumn';

/** Replaces a detail screen whose id a pack update has removed. */
export function RemovedEntry({ screenTitle }: { screenTitle: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={screenTitle} navigationButton="back">
      <ScrollColumn>
        <EmptyState
          icon={FileX}
          title={t('info.removed.title')}
          message={t('info.removed.message')}
        >
          <Button
            variant="primary"
            label={t('info.removed.goBack')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
