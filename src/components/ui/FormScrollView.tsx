import { createContext, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type TextInput, View } from 'react-native';

import { spacing } from '@/theme';

/** An Input reports itself on focus, and null on blur. */
export const FocusedInputContext = createContext<(input: TextInput | null) => void>(() => {});

/** Keeps the focused Input in view when the keyboard or a rotation reduces the height. */
export function FormScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedInput = useRef<TextInput>(null);
  const viewport = useRef({ top: 0, height: Infinity });

  function revealInput(input: TextInput | null): void {
    focusedInput.current = input;
    if (!input || !content.current) return;
    input.measureLayout(content.current, (_left, inputTop, _width, inputHeight) => {
      const { top, height } = viewport.current;
      // The top edge has priority when the input is taller than the viewport.
      const y = Math.min(inputTop, Math.max(top, inputTop + inputHeight + spacing.small - height));
      if (y !== top) scrollView.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <FocusedInputContext value={revealInput}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          revealInput(focusedInput.current);
        }}
        {...props}
      >
        <View ref={content} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FocusedInputContext>
  );
}
