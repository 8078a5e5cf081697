import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useKeyboardVisible } from '../../../ui/useKeyboardVisible';
import { GoToButton } from '../../go-to/GoToButton';
import type { UserPoint } from '../userPoint';
import { PointFields } from './PointFields';
import { SavePointButton } from './SavePointButton';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';
import type { PointEditor } from './usePointEditor';

function ExistingPointActions({ point, onDelete }: { point: UserPoint; onDelete(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <View style={styles.actions}>
        <GoToButton destination={point} style={styles.action} />
        <Button
          variant="destructiveText"
          icon={Trash}
          label={t('points.editor.delete')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('points.editor.deleteTitle', { name: point.name })}
          message={t('points.deletionIsPermanent')}
          confirmLabel={t('points.confirmDeletion')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}

interface PointEditorFormProps {
  editor: PointEditor;
  existingPoint: UserPoint | undefined;
  hasSaveButton: boolean;
}

/** The scrolling fields, with Save pinned below them and above the keyboard. */
export function PointEditorForm({ editor, existingPoint, hasSaveButton }: PointEditorFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardVisible() ? 0 : insets.bottom;
  const { scrollViewRef, scrollToField, scrollToFocusedField, handleFieldFocus } =
    useFocusedFieldScroll();
  const hasFooter = hasSaveButton || editor.failure !== null;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedField}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, { paddingBottom: bottomInset + SPACING.lg }]}
      >
        <PointFields
          control={editor.form.control}
          onFieldFocus={handleFieldFocus}
          onFieldError={scrollToField}
        />
        {existingPoint && (
          <ExistingPointActions
            point={existingPoint}
            onDelete={() => void editor.deletePoint(existingPoint.id)}
          />
        )}
      </ScrollView>
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
          {editor.failure && (
            <Notice tone="warning" message={t(`points.failures.${editor.failure}`)} isAnnounced />
          )}
          {hasSaveButton && <SavePointButton editor={editor} />}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { gap: SPACING.lg, padding: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
