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

  function scrollToField(fieldTop: number): void {
    scrollViewRef.current?.scrollTo({ y: fieldTop - SPACING.sm });
  }

  function scrollToFocusedField(): void {
    if (Keyboard.isVisible()) {
      scrollToField(focusedFieldTop.current);
    }
  }

  function handleFieldFocus(fieldTop: number): void {
    focusedFieldTop.current = fieldTop;
    scrollToFocusedField();
  }

  return { scrollViewRef, scrollToField, scrollToFocusedField, handleFieldFocus };
}
