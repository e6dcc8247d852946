import { createContext, useContext, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { sizes } from '../../theme';

/** How much of the screen's bottom bar stands above the keyboard. */
export const FooterHeightContext = createContext(0);

/** Scrolls the focused field, with the error below it, clear of the keyboard and the bottom bar. */
export function BodyScrollView(
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
) {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + sizes.control}
      {...props}
    />
  );
}
