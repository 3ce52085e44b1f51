import { useCallback, useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

import { space } from "../../../theme";

// Leaves room for the field's hint or error.
const MARGIN_BELOW_INPUT = space.section;

/**
 * The ScrollView inside a KeyboardAvoidingView. When the keyboard shrinks it, or a multiline input grows, iOS leaves
 * the focused input below the visible area, so this scrolls it back into view.
 */
const FormScrollView = (props) => {
  const scrollViewRef = useRef(null);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) return;

    const visibleBottom = scrollView.getBoundingClientRect().bottom;
    const hiddenHeight = input.getBoundingClientRect().bottom + MARGIN_BELOW_INPUT - visibleBottom;
    if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      onContentSizeChange={revealFocusedInput}
      {...props}
    />
  );
};

export default FormScrollView;
