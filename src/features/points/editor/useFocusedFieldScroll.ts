import { type ComponentRef, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { SPACING } from '../../../ui/theme/metrics';

/**
 * Keeps the focused field, with its label and error, in view above the keyboard. Call
 * `scrollToFocusedField` from the scroll view's `onLayout`, because the keyboard resizes it.
 */
export function useFocusedFieldScroll() {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const focusedFieldTop = useRef(0);

  function scrollToFocusedField(): void {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollTo({ y: focusedFieldTop.current - SPACING.sm });
    }
  }

  function handleFieldFocus(fieldTop: number): void {
    focusedFieldTop.current = fieldTop;
    scrollToFocusedField();
  }

  return { scrollViewRef, scrollToFocusedField, handleFieldFocus };
}
