import { createContext, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

/**
 * Every modal below hides while this is true. A native modal covers the anchor alarm and later
 * screens, and iOS presents only one at a time.
 */
export const AreModalsSuppressedContext = createContext(false);

const IsModalSharedContext = createContext(false);

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

interface NativeModalProps {
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Has no native animation, because iOS can drop a presentation while a dismissal is running. */
function NativeModal({ onClose, children }: NativeModalProps) {
  const isSuppressed = useContext(AreModalsSuppressedContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isSuppressed}
      animationType="none"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Keeps one native modal presented while the sheet or dialog in `children` is replaced. */
export function SharedModal({ onClose, children }: NativeModalProps) {
  return (
    <NativeModal onClose={onClose}>
      <IsModalSharedContext value>{children}</IsModalSharedContext>
    </NativeModal>
  );
}

interface ModalLayerProps extends NativeModalProps {
  /** Positions the content on the backdrop. */
  style: StyleProp<ViewStyle>;
}

export function ModalLayer({ onClose, style, children }: ModalLayerProps) {
  const isModalShared = useContext(IsModalSharedContext);
  const layer = (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.layer, style]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      {children}
    </KeyboardAvoidingView>
  );
  return isModalShared ? layer : <NativeModal onClose={onClose}>{layer}</NativeModal>;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.35)' },
});
