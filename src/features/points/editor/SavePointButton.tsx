import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button';
import type { PointEditor } from './usePointEditor';

export function SavePointButton({ editor }: { editor: PointEditor }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="primary"
      label={t('points.editor.save')}
      isDisabled={editor.isBusy}
      onPress={() => void editor.savePoint()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 128 } });
