import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StackScreenProps } from '../../app/routes';
import { useRuntime } from '../../app/useRuntime';
import { calculateLakeArea, getBoundsCenter } from '../../geo/bounds';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Screen } from '../../ui/Screen';
import { TwoPane } from '../../ui/TwoPane';
import { useKeyboardVisible } from '../../ui/useKeyboardVisible';
import { useLayout } from '../../ui/useLayout';
import { usePack } from '../content-pack/usePack';
import { PointEditorForm } from './editor/PointEditorForm';
import { PointPositionMap } from './editor/PointPositionMap';
import { SavePointButton } from './editor/SavePointButton';
import { usePointEditor } from './editor/usePointEditor';

const MAX_MAP_HEIGHT = 240;
const MAX_MAP_HEIGHT_RATIO = 0.29;

export default function PointEditorScreen({ route: { params } }: StackScreenProps<'PointEditor'>) {
  const { t } = useTranslation();
  const { pointStore } = useRuntime();
  // On a phone in landscape, the keyboard leaves room for a field or a footer, but not for both.
  const { hasSidePanel, isLandscapePhone: isSaveInHeader } = useLayout();
  const mapHeight = Math.min(MAX_MAP_HEIGHT, useWindowDimensions().height * MAX_MAP_HEIGHT_RATIO);
  const isKeyboardVisible = useKeyboardVisible();
  const lakeArea = calculateLakeArea(usePack().content.lake.bounds);

  // Read once, so that the screen does not change while it closes after a deletion.
  const [existingPoint] = useState(() =>
    pointStore.getState().points.find(({ id }) => 'pointId' in params && id === params.pointId),
  );
  const { lat, lon } = 'position' in params ? params.position : getBoundsCenter(lakeArea);
  const initialDraft = existingPoint ?? {
    name: '',
    note: '',
    category: 'other' as const,
    lat,
    lon,
  };
  const editor = usePointEditor(initialDraft, existingPoint, lakeArea);

  const form = (
    <PointEditorForm
      editor={editor}
      existingPoint={existingPoint}
      hasSaveButton={!isSaveInHeader}
    />
  );
  const map = (
    <PointPositionMap form={editor.form} initialPosition={initialDraft} lakeArea={lakeArea} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        title={t(existingPoint ? 'points.editor.editTitle' : 'points.editor.newTitle')}
        navigationButton="back"
        fill="surface"
        actions={isSaveInHeader && <SavePointButton editor={editor} />}
      >
        {hasSidePanel ? (
          <TwoPane side={form} main={map} />
        ) : (
          <>
            {/* Clipping the map keeps its zoom, and avoids creating a native map again. */}
            <View
              collapsable={false}
              aria-hidden={isKeyboardVisible}
              style={isKeyboardVisible && styles.collapsed}
            >
              <View style={{ height: mapHeight }}>{map}</View>
            </View>
            {form}
          </>
        )}
        {editor.isConfirmingDiscard && (
          <ConfirmDialog
            title={t('points.editor.discardTitle')}
            confirmLabel={t('points.editor.discard')}
            cancelLabel={t('points.editor.keepEditing')}
            onConfirm={editor.discardChanges}
            onCancel={editor.keepEditing}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  collapsed: { height: 0, overflow: 'hidden' },
});
