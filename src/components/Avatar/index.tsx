import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { getInitials } from '../../utils/names';
import { Text } from '../Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.accentSoft },
      ]}
    >
      <Text
        variant={size > 48 ? 'heading' : 'label'}
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
