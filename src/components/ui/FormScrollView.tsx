import { createContext, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type TextInput, View } from 'react-native';

import { spacing } from '@/theme';

/** The height above an input of its label and a margin. */
const LABEL_HEIGHT = spacing.section + spacing.page;

export const FormScrollContext = createContext<{
  /** input is null after a blur. */
  setFocusedInput(input: TextInput | null): void;
  scrollIntoView(view: View | TextInput | null): void;
} | null>(null);

/** Keeps the focused Input in view when the keyboard or a rotation reduces the height. */
export function FormScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedInput = useRef<TextInput>(null);
  const viewport = useRef({ top: 0, height: Infinity });

  function scrollIntoView(view: View | TextInput | null): void {
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_left, viewTop, _width, viewHeight) => {
      const { top, height } = viewport.current;
      const labelOffset = Math.min(top, Math.max(0, viewTop - LABEL_HEIGHT));
      const bottomOffset = viewTop + viewHeight + spacing.small - height;
      // In a short viewport the top edge has priority, then the bottom edge, then the label.
      const y = Math.min(viewTop, Math.max(labelOffset, bottomOffset));
      if (y !== top) scrollView.current?.scrollTo({ y, animated: false });
    });
  }

  function setFocusedInput(input: TextInput | null): void {
    focusedInput.current = input;
    scrollIntoView(input);
  }

  return (
    <FormScrollContext value={{ setFocusedInput, scrollIntoView }}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          scrollIntoView(focusedInput.current);
        }}
        {...props}
      >
        <View ref={content} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FormScrollContext>
  );
}
