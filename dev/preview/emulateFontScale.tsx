import {
  createContext,
  useContext,
  type ForwardRefRenderFunction,
} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** react-native-web builds Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

/** Nested text inherits the scale of the text around it. */
const InheritedScaleContext = createContext<number | null>(null);

function getTextScale(
  props: TextProps,
  fontScale: number,
  inheritedScale: number | null,
): number {
  if (props.allowFontScaling === false) {
    return 1;
  }
  if (props.maxFontSizeMultiplier) {
    return Math.min(fontScale, props.maxFontSizeMultiplier);
  }
  return inheritedScale ?? fontScale;
}

function scaleComponent(component: ForwardRefComponent, fontScale: number) {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const inheritedScale = useContext(InheritedScaleContext);
    const scale = getTextScale(props, fontScale, inheritedScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <InheritedScaleContext value={scale}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedScaleContext>
    );
  };
}

/** Emulates the phone's text size setting, which react-native-web does not have. */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as ForwardRefComponent, fontScale);
  }

  const setWindowFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
