import { useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** The height kept visible below a focused input, for its hint or error. */
const INPUT_MARGIN = 48;

type Props = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/** A ScrollView that scrolls its focused input into view when the keyboard shrinks it. */
const FormScrollView = (props: Props) => {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const viewport = useRef({ top: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    // `measureLayout` does not call back for an input outside `content`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_MARGIN - viewport.current.height;
        if (minOffset > viewport.current.top) {
          scrollView.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }, []);

  // On iOS this event follows the resize. On Android it precedes it, so `onLayout` scrolls.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={content}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        if (Keyboard.isVisible()) {
          revealFocusedInput();
        }
      }}
      {...props}
    />
  );
};

export default FormScrollView;
