import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '@/theme';

/** iOS does not keep the focused input visible in a ScrollView that shrinks for the keyboard. */
export function useRevealFocusedInput(scrollViewRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !scrollView?.contains(input)) return;

      const hiddenHeight =
        input.getBoundingClientRect().bottom - scrollView.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight + spacing.lg });
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
