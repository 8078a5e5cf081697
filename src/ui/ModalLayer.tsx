import { createContext, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/**
 * Every modal below hides while this is true. A native modal covers the anchor alarm and later
 * screens, and iOS presents only one at a time.
 */
export const AreModalsSuppressedContext = createContext(false);

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

interface ModalLayerProps {
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Positions the content on the backdrop. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModalLayer({ onClose, style, children }: ModalLayerProps) {
  const isSuppressed = useContext(AreModalsSuppressedContext);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isSuppressed}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, style]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.35)' },
});
