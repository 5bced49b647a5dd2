import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room below the input for its error message. */
const INPUT_MARGIN = 40;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
}

/**
 * Scrolls the focused input into view once the keyboard has opened. `KeyboardAvoidingView` only shrinks the
 * viewport, which on iOS leaves the scroll offset unchanged.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0, containsFocus: false });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!viewportRef.current.containsFocus || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const minimumOffset = Math.min(y, y + height + INPUT_MARGIN - viewportRef.current.height);
        if (minimumOffset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: minimumOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onFocus={(event) => {
        // Focus events bubble out of a sheet, and must not scroll the page behind it.
        event.stopPropagation();
        viewportRef.current.containsFocus = true;
      }}
      onBlur={() => (viewportRef.current.containsFocus = false)}
    />
  );
}
