import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradientStops } from '../../theme';

const HEIGHT = Math.max(...gradientStops.map(stop => stop.y));

export function Gradient() {
  const id = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {gradientStops.map(({ y, color }) => (
              <Stop key={y} offset={y / HEIGHT} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
