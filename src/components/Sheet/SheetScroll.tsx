import { useRef, type PropsWithChildren } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme';

/** The scrolling body of a sheet. The focused field stays in view when the keyboard shortens it. */
export function SheetScroll({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // Android's ScrollView does this itself.
    if (Platform.OS !== 'ios' || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + spacing.xxl - layout.height);
        if (y > scrollOffset.current) {
          scrollRef.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
